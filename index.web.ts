// Before the router, so that the browser's Back reaches us first.
import './src/ui/browserBack';
import './src/startup/loadScreens';
import './src/startup/openEarly';
