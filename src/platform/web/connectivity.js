const EVENT_NAMES = ['online', 'offline'];

export const connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const handleChange = () => listener(navigator.onLine);
    EVENT_NAMES.forEach((eventName) => window.addEventListener(eventName, handleChange));
    return () => EVENT_NAMES.forEach((eventName) => window.removeEventListener(eventName, handleChange));
  },
};
