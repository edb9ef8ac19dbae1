import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import tr from './tr.json';

export const RESOURCES = {en, de, es, fr, it, tr};
