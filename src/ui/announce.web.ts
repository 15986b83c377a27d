// react-native-web's announceForAccessibility does nothing.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';

export function announce(message: string): void {
  region.textContent = message;
}
