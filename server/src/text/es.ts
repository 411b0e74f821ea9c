import { ONE_TIME_CODE } from '../../../src/course/api/account';
import type { Phrases } from './en';

export const es: Phrases = {
  language: 'es',
  mail: {
    subject: code => `${code} es tu código de Benchstep`,
    heading: 'Tu código de acceso',
    instruction: 'Escribe este código en Benchstep para iniciar sesión:',
    validity: `Sirve una sola vez, durante ${ONE_TIME_CODE.minutes} minutos. No se lo des a nadie.`,
    notYou:
      'Si no has pedido ningún código, ignora este correo. Nadie puede iniciar sesión sin él.',
  },
  sms: {
    signIn: code => `${code} es tu código de acceso a Benchstep.`,
    confirmPhone: code => `${code} confirma este número en Benchstep.`,
  },
  linkPage: {
    heading: 'Han compartido un curso contigo',
    explanation: 'Ábrelo en tu móvil y aprende paso a paso, junto al equipo.',
    open: 'Abrir en Benchstep',
    byHand:
      'O toca «Importar curso compartido» en la app y escribe este código:',
    brokenHeading: 'Este enlace está incompleto',
    brokenExplanation:
      'Comprueba que lo has copiado entero o pide el código a quien imparte el curso.',
  },
  csv: {
    delimiter: ';',
    fileName: title => `${title} resultados.csv`,
    learner: 'Estudiante',
    version: 'Versión',
    status: 'Estado',
    startedAt: 'Empezado (UTC)',
    finishedAt: 'Completado (UTC)',
    seconds: 'Segundos',
    right: 'Aciertos a la primera',
    asked: 'Preguntas',
    score: 'Puntuación (%)',
    wrongTaps: 'Toques erróneos',
    started: 'Empezado',
    completed: 'Completado',
  },
};
