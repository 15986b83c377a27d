import './src/startup/openEarly';
import 'expo-router/entry';
