import { defineStrings } from './defineStrings';

export const reminders = defineStrings({
  en: {
    title: 'Reminders',
    off: 'Off',
    daily: 'Every day at {{times}}',
    intro: 'A few check-ins a day, also when you feel fine, make patterns easier to find.',
    turnOn: 'Remind me to check in',
    discreet: 'A reminder names no food or symptom.',
    times: 'Times',
    numbered: 'Reminder {{number}}',
    add: 'Add a time',
    remove: 'Remove {{time}}',
    notification: { title: 'How are you doing?', body: 'Tap to note it in your diary.' },
    blocked: {
      title: 'Blocked by your phone',
      text: "Reminders can't appear until you allow notifications for this app.",
      remedy: 'Open settings',
    },
    failed: {
      title: "Couldn't be set",
      text: "Your choice is saved, but your phone didn't set the reminders.",
      remedy: 'Try again',
    },
    unavailable: { title: 'Not in the browser', text: 'Only the phone app has reminders.' },
  },
  nl: {
    title: 'Herinneringen',
    off: 'Uit',
    daily: 'Elke dag om {{times}}',
    intro:
      'Noteer een paar keer per dag hoe je je voelt, ook als het goed gaat. Zo zijn patronen beter te vinden.',
    turnOn: 'Herinner me eraan',
    discreet: 'In een herinnering staat niets over eten of klachten.',
    times: 'Tijden',
    numbered: 'Herinnering {{number}}',
    add: 'Tijd toevoegen',
    remove: '{{time}} verwijderen',
    notification: { title: 'Hoe gaat het?', body: 'Tik om het in je dagboek te noteren.' },
    blocked: {
      title: 'Geblokkeerd door je telefoon',
      text: 'Herinneringen verschijnen pas als je meldingen van deze app toestaat.',
      remedy: 'Instellingen openen',
    },
    failed: {
      title: 'Instellen is niet gelukt',
      text: 'Je keuze is bewaard, maar je telefoon heeft de herinneringen niet ingesteld.',
      remedy: 'Opnieuw proberen',
    },
    unavailable: { title: 'Niet in de browser', text: 'Alleen de app op je telefoon heeft herinneringen.' },
  },
});
