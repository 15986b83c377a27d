// Before the router, so that the browser's Back reaches us first.
import './src/ui/browserBack';
import './src/providers/loadScreens';
import './src/providers/openEarly';
