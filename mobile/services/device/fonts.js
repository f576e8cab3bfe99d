/** Loads the typefaces, which a phone must have before it draws any text. */
import { loadAsync } from 'expo-font';
import { fontFiles } from '@/constants/type';

/** If that fails, the system's own stand in. */
export const loadFonts = () => loadAsync(fontFiles).catch(() => {});
