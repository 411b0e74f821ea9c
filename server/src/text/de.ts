import { ONE_TIME_CODE } from '../../../src/course/api/account';
import type { Phrases } from './en';

export const de: Phrases = {
  language: 'de',
  mail: {
    subject: code => `${code} ist dein Benchstep-Code`,
    heading: 'Dein Anmeldecode',
    instruction: 'Gib diesen Code in Benchstep ein, um dich anzumelden:',
    validity: `Er gilt einmal und ${ONE_TIME_CODE.minutes} Minuten lang. Gib ihn nie weiter.`,
    notYou:
      'Wenn du keinen Code angefordert hast, ignoriere diese E-Mail. Ohne ihn kann sich niemand anmelden.',
  },
  sms: {
    signIn: code => `${code} ist dein Anmeldecode für Benchstep.`,
    confirmPhone: code => `${code} bestätigt diese Nummer für Benchstep.`,
  },
  linkPage: {
    heading: 'Ein Kurs wurde mit dir geteilt',
    explanation:
      'Öffne ihn auf deinem Handy und lerne Schritt für Schritt, direkt am Gerät.',
    open: 'In Benchstep öffnen',
    byHand:
      'Oder tippe in der App auf „Geteilten Kurs importieren“ und gib diesen Code ein:',
    brokenHeading: 'Dieser Link ist unvollständig',
    brokenExplanation:
      'Prüfe, ob du ihn ganz kopiert hast, oder frag deine Kursleitung nach dem Code.',
  },
  csv: {
    delimiter: ';',
    fileName: title => `${title} Ergebnisse.csv`,
    learner: 'Person',
    version: 'Version',
    status: 'Status',
    startedAt: 'Begonnen (UTC)',
    finishedAt: 'Abgeschlossen (UTC)',
    seconds: 'Sekunden',
    right: 'Auf Anhieb richtig',
    asked: 'Gefragt',
    score: 'Ergebnis (%)',
    wrongTaps: 'Falsch getippt',
    started: 'Begonnen',
    completed: 'Abgeschlossen',
  },
};
