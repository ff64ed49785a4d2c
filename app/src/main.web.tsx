/// <reference types="vite/client" />
import { createRoot } from 'react-dom/client';

import App from './App';

createRoot(document.getElementById('root')!).render(<App />);

// Plain HTTP has no service worker. Registering after load keeps precaching out of the way.
if (import.meta.env.PROD && 'serviceWorker' in navigator) {
  window.addEventListener('load', () => {
    navigator.serviceWorker
      .register(`${import.meta.env.BASE_URL}sw.js`)
      .catch(error => console.warn('The app will not open offline.', error));
  });
}
