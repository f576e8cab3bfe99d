/** How many times larger than usual the user has set their text. A browser tells it only through the size of a rem. */
import { useSyncExternalStore } from 'react';
import { createStore } from '@/services/store';

const USUAL_REM = 16;

const probe = document.body.appendChild(document.createElement('div'));
Object.assign(probe.style, { position: 'fixed', width: '1rem', visibility: 'hidden' });

const measure = () => probe.offsetWidth / USUAL_REM;
const scale = createStore(measure());
new ResizeObserver(() => scale.set(measure())).observe(probe);

export const useTextScale = () => useSyncExternalStore(scale.subscribe, scale.get);
