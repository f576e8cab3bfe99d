/** Every label, by language. The translations are model-written. */
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import ro from './ro.json';

export const labels = { en, ro, es, fr, de };
