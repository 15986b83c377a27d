// Runs Expo's command line with no account, no telemetry and no downloads, on any shell.
process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_OFFLINE ??= '1';
if (!process.stdout.isTTY) process.env.EXPO_UNSTABLE_HEADLESS ??= '1';

await import('expo/bin/cli');
