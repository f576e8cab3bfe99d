/** The message that carries a sign-in code, in each language. */
import { LIMITS } from '#rules';

const minutes = LIMITS.emailCodeMinutes;

const WORDS = {
  en: [
    'Your sign-in code',
    `It works for ${minutes} minutes. If you did not ask for it, ignore this message.`,
  ],
  ro: [
    'Codul tău de autentificare',
    `Este valabil ${minutes} minute. Dacă nu l-ai cerut tu, ignoră acest mesaj.`,
  ],
  es: [
    'Tu código de acceso',
    `Es válido durante ${minutes} minutos. Si no lo has pedido, ignora este mensaje.`,
  ],
  fr: [
    'Votre code de connexion',
    `Il est valable ${minutes} minutes. Si vous ne l’avez pas demandé, ignorez ce message.`,
  ],
  de: [
    'Ihr Anmeldecode',
    `Er gilt ${minutes} Minuten. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese Nachricht.`,
  ],
};

export function codeMail(code, language) {
  const [subject, advice] = WORDS[language];
  return { subject, text: `${subject}\n\n${code}\n\n${advice}\n` };
}
