import de from './docs/privacy.de.md';
import es from './docs/privacy.es.md';
import ja from './docs/privacy.ja.md';
import en from './docs/privacy.md';

export const privacyPolicies = { en, de, es, ja };
