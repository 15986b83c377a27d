// Runs Expo's command line with no account, no telemetry and no downloads, on any shell.
process.env.EXPO_NO_TELEMETRY = '1';
// Expo Go on an iPhone wants the command line's user, whom offline mode drops.
if (process.argv[2] === '--signed-in') process.argv.splice(2, 1);
else process.env.EXPO_OFFLINE ??= '1';
if (!process.stdout.isTTY) process.env.EXPO_UNSTABLE_HEADLESS ??= '1';

await import('expo/bin/cli');
