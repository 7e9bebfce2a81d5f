// Runs before the first paint, so that the page has the chosen background while the app's bundle loads.
document.documentElement.style.colorScheme = localStorage.getItem('colorScheme') ?? '';
