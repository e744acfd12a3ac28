import { defineStrings } from './defineStrings';

export const chart = defineStrings({
  en: {
    period: 'Period of the chart',
    days: '{{count}} days',
    measure: 'What the chart shows',
    all: 'All symptoms',
    measures: { symptoms: 'Symptoms', stools: 'Stool', stress: 'Stress' },
    scale: 'daily average, out of {{top}}',
    stoolScale: "the day's least usual, from {{bottom}} (hard) to {{top}} (watery)",
    empty: 'not logged on these days',
    spoken:
      '{{measure}}, {{scale}}. Logged on {{logged}} of {{days}} days, {{mean}} on average. Highest on {{day}}: {{highest}}.',
    explanation: 'The symptom score adds up {{symptoms}}. A gap is a day without an entry.',
    showFigures: 'Show as a list',
    hideFigures: 'Hide the list',
    day: 'Day',
    notLogged: 'not logged',
  },
  nl: {
    period: 'Periode van de grafiek',
    days: '{{count}} dagen',
    measure: 'Wat de grafiek toont',
    all: 'Alle klachten',
    measures: { symptoms: 'Klachten', stools: 'Ontlasting', stress: 'Stress' },
    scale: 'daggemiddelde, max. {{top}}',
    stoolScale: 'de meest afwijkende per dag, van {{bottom}} (hard) tot {{top}} (waterig)',
    empty: 'op deze dagen niet genoteerd',
    spoken:
      '{{measure}}, {{scale}}. Genoteerd op {{logged}} van de {{days}} dagen, gemiddeld {{mean}}. Het hoogst op {{day}}: {{highest}}.',
    explanation: 'De klachtenscore telt {{symptoms}} op. Een gat is een dag zonder score.',
    showFigures: 'Als lijst tonen',
    hideFigures: 'Lijst verbergen',
    day: 'Dag',
    notLogged: 'niet genoteerd',
  },
});
