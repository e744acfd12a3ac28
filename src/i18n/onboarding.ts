import { defineStrings } from './defineStrings';

export const onboarding = defineStrings({
  en: {
    step: 'Step {{step}} of {{steps}}',
    next: 'Next',
    restore: 'Restore from a file',
    browserTab:
      'A browser may clear what you keep in a tab. Install the app first: choose “Add to Home Screen” under Share or in the browser’s menu.',
    verdict: {
      title: 'A verdict that fits you',
      body: 'Scan a product in the shop, and see which FODMAPs it may contain and how they count for your own tolerances.',
    },
    teach: {
      title: 'Photograph each label once',
      body: 'From then on its barcode gives a verdict, even without signal. Your own cupboard is a good place to start.',
    },
    diary: {
      title: 'See what may be linked',
      body: 'Log what you eat and how your belly feels, and take a summary to your dietitian. Your diary stays on this phone.',
    },
    disclaimer: { title: 'Before you start', accept: 'I understand' },
    skip: 'Skip for now',
    finish: 'Start scanning',
  },
  nl: {
    step: 'Stap {{step}} van {{steps}}',
    next: 'Volgende',
    restore: 'Terugzetten uit een bestand',
    browserTab:
      'Een browser kan wissen wat je in een tabblad bewaart. Installeer de app daarom eerst: zet hem op je beginscherm via Delen of het browsermenu.',
    verdict: {
      title: 'Een oordeel dat bij jou past',
      body: "Scan een product in de winkel en zie welke FODMAP's erin kunnen zitten en hoe zwaar die tellen bij jouw toleranties.",
    },
    teach: {
      title: 'Fotografeer elk etiket één keer',
      body: 'Daarna geeft de barcode meteen een oordeel, ook zonder bereik. Begin gerust in je eigen keukenkastje.',
    },
    diary: {
      title: 'Ontdek mogelijke verbanden',
      body: 'Noteer wat je eet en hoe het met je buik gaat, en neem een overzicht mee naar je diëtist. Je dagboek blijft op deze telefoon.',
    },
    disclaimer: { title: 'Voordat je begint', accept: 'Ik begrijp het' },
    skip: 'Voorlopig overslaan',
    finish: 'Beginnen met scannen',
  },
});
