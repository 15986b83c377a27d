// The browser's way in to the screens. Phones load them with the rest.
import 'expo-router/entry';
