/** The message that carries an invite, in each language. */
import { LIMITS } from '#rules';

const days = LIMITS.inviteDays;

const WORDS = {
  en: {
    invited: (inviter, company) => `${inviter} invites you to join ${company} on Site Tracking`,
    link: 'Open this link on your phone:',
    code: 'Your invite code for the app:',
    terms: `The invite works once, for ${days} days. If you were not expecting it, ignore this message.`,
  },
  ro: {
    invited: (inviter, company) => `${inviter} te invită în echipa ${company} din Site Tracking`,
    link: 'Deschide acest link pe telefon:',
    code: 'Codul tău de invitație pentru aplicație:',
    terms: `Invitația poate fi folosită o singură dată, în ${days} zile. Dacă nu o așteptai, ignoră acest mesaj.`,
  },
  es: {
    invited: (inviter, company) => `${inviter} te invita a unirte a ${company} en Site Tracking`,
    link: 'Abre este enlace en tu teléfono:',
    code: 'Tu código de invitación para la aplicación:',
    terms: `La invitación sirve una sola vez, durante ${days} días. Si no la esperabas, ignora este mensaje.`,
  },
  fr: {
    invited: (inviter, company) => `${inviter} vous invite à rejoindre ${company} sur Site Tracking`,
    link: 'Ouvrez ce lien sur votre téléphone :',
    code: 'Votre code d’invitation pour l’application :',
    terms: `L’invitation sert une seule fois, pendant ${days} jours. Si vous ne l’attendiez pas, ignorez ce message.`,
  },
  de: {
    invited: (inviter, company) => `${inviter} lädt Sie zu ${company} in Site Tracking ein`,
    link: 'Öffnen Sie diesen Link auf Ihrem Telefon:',
    code: 'Ihr Einladungscode für die App:',
    terms: `Die Einladung gilt einmal, ${days} Tage lang. Falls Sie sie nicht erwartet haben, ignorieren Sie diese Nachricht.`,
  },
};

const onOneLine = (name) => name.replace(/\s+/g, ' ');

/** `link` may be null. */
export function inviteMail({ inviter, company, link, code }, language) {
  const words = WORDS[language];
  const subject = words.invited(onOneLine(inviter), onOneLine(company));
  const paragraphs = [`${subject}.`, link && `${words.link}\n${link}`, `${words.code}\n${code}`, words.terms];
  return { subject, text: `${paragraphs.filter(Boolean).join('\n\n')}\n` };
}
