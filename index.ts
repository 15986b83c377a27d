import './src/providers/openEarly';
import 'expo-router/entry';
