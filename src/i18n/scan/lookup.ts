import { defineStrings } from '../defineStrings';

export const lookup = defineStrings({
  en: {
    barcode: 'Barcode {{digits}}',
    replaced_one: 'List replaced',
    replaced_other: 'List replaced in {{count}} scans of this product',
    needed: {
      notFound: {
        title: 'New to the app',
        text: 'Add its ingredient list once. From then on this barcode gives a verdict, offline too.',
      },
      nameOnly: {
        title: 'Only the ingredient list is missing',
        text: 'The app knows this product by name. Add its list once, and this barcode gives a verdict from then on.',
      },
      offline: {
        title: 'Lookup pending',
        text: "You're offline. This scan is saved, and is looked up when you're back online. For a verdict now, switch to the ingredient list.",
      },
      noAnswer: {
        title: 'Lookup pending',
        text: "The lookup didn't answer. This scan is saved, and is tried again later. For a verdict now, switch to the ingredient list.",
      },
      lookingUp: {
        title: 'Looking it up…',
        text: "This takes a few seconds at most. You don't have to wait: you can switch to the ingredient list.",
      },
      inShop: {
        title: "A shop's own barcode",
        text: 'The shop printed this code itself, often with a weight or price in it, so it can differ on every pack. Add the ingredient list for a verdict.',
      },
      photograph: 'Photograph the ingredient list',
      type: 'Type the list',
      lookUpAgain: 'Look up again',
      stillNoAnswer: 'Still no answer. The scan stays saved.',
    },
    stillSame: {
      named: 'Is this still {{name}}?',
      unnamed: 'Is this still the same product?',
      text: 'Shops reuse their own barcodes for other products. On {{date}} this code had this list:',
      yes: 'Yes, use this list',
      no: "No, it's something else",
    },
    origin: {
      sample: 'A made-up sample product',
      lookup: "From the app's product list, scanned on {{date}}",
      ocr: 'From your photo, checked {{date}}',
      manual: 'Entered by you, checked {{date}}',
      notRemembered: 'Your text, not remembered for this barcode',
      remembered:
        'Your list is remembered on this phone, and works offline too. A correction also goes to your earlier scans of this product.',
      canDiffer: 'Does the pack say something else? Your own list replaces this one for this barcode.',
      correct: 'Correct name or list',
      photograph: 'Photograph the list',
      forget: 'Forget this product',
      forgetDetail: 'Its scans stay in your history',
      forgotten: 'Product forgotten',
    },
    recheck: {
      title: 'Worth a look at the pack',
      text: 'Recipes change over time. Does the pack still show this list?',
      same: 'Still the same',
      changed: 'It has changed',
    },
    settled: {
      found: '{{name}} was looked up, and has a verdict.',
      listNeeded: '{{name}} was looked up, and needs its ingredient list.',
      several: '{{total}} lookups finished: {{found}} with a verdict, {{open}} still without a list.',
      allFound: '{{total}} lookups finished, each with a verdict.',
      view: 'View',
    },
    samples: {
      title: 'Try a sample',
      madeUp: 'Made-up products, to see what a scan shows.',
      real: "A few products from the app's list, to see what a scan shows.",
      offline: "You're offline, so a sample waits as a pending lookup until you're back online.",
      none: 'This version of the app comes without samples. Try something from your cupboard.',
      more: 'Show others',
    },
  },
  nl: {
    barcode: 'Barcode {{digits}}',
    replaced_one: 'Lijst vervangen',
    replaced_other: 'Lijst vervangen in {{count}} scans van dit product',
    needed: {
      notFound: {
        title: 'Nieuw voor de app',
        text: 'Voeg de ingrediëntenlijst één keer toe. Daarna geeft deze barcode meteen een oordeel, ook offline.',
      },
      nameOnly: {
        title: 'Alleen de ingrediëntenlijst ontbreekt',
        text: 'De app kent dit product van naam. Voeg de lijst één keer toe, dan geeft deze barcode voortaan meteen een oordeel.',
      },
      offline: {
        title: 'Nog op te zoeken',
        text: 'Je bent offline. Deze scan is bewaard en wordt opgezocht zodra je weer online bent. Wil je nu een oordeel? Stap dan over op de ingrediëntenlijst.',
      },
      noAnswer: {
        title: 'Nog op te zoeken',
        text: 'Opzoeken is niet gelukt. Deze scan is bewaard en de app probeert het later opnieuw. Wil je nu een oordeel? Stap dan over op de ingrediëntenlijst.',
      },
      lookingUp: {
        title: 'Bezig met opzoeken…',
        text: 'Dit duurt hooguit een paar seconden. Wachten hoeft niet: je kunt overstappen op de ingrediëntenlijst.',
      },
      inShop: {
        title: 'Een barcode van de winkel zelf',
        text: 'De winkel heeft deze code zelf geprint, vaak met een gewicht of prijs erin. Hij kan dus per verpakking verschillen. Voeg de ingrediëntenlijst toe voor een oordeel.',
      },
      photograph: 'Lijst fotograferen',
      type: 'Lijst typen',
      lookUpAgain: 'Opnieuw opzoeken',
      stillNoAnswer: 'Het is nog niet gelukt. De scan blijft bewaard.',
    },
    stillSame: {
      named: 'Is dit nog steeds {{name}}?',
      unnamed: 'Is dit nog hetzelfde product?',
      text: 'Winkels gebruiken hun eigen barcodes ook weer voor andere producten. Op {{date}} hoorde deze lijst erbij:',
      yes: 'Ja, gebruik deze lijst',
      no: 'Nee, het is iets anders',
    },
    origin: {
      sample: 'Een verzonnen voorbeeldproduct',
      lookup: 'Uit de productlijst van de app, gescand op {{date}}',
      ocr: 'Van je foto, nagekeken op {{date}}',
      manual: 'Door jou ingevoerd, nagekeken op {{date}}',
      notRemembered: 'Jouw tekst, niet onthouden voor deze barcode',
      remembered:
        'Je lijst is op deze telefoon bewaard en werkt ook offline. Een verbetering geldt ook voor je eerdere scans van dit product.',
      canDiffer: 'Staat er iets anders op de verpakking? Je eigen lijst gaat voor bij deze barcode.',
      correct: 'Naam of lijst verbeteren',
      photograph: 'Lijst fotograferen',
      forget: 'Dit product vergeten',
      forgetDetail: 'De scans blijven in je geschiedenis',
      forgotten: 'De app is dit product vergeten',
    },
    recheck: {
      title: 'Kijk nog even op de verpakking',
      text: 'Recepten veranderen weleens. Staat deze lijst nog zo op de verpakking?',
      same: 'Nog hetzelfde',
      changed: 'Het is veranderd',
    },
    settled: {
      found: '{{name}} is opgezocht en heeft een oordeel.',
      listNeeded: '{{name}} is opgezocht. De ingrediëntenlijst is nog nodig.',
      several: '{{total}} scans opgezocht: {{found}} met een oordeel, {{open}} nog zonder lijst.',
      allFound: '{{total}} scans opgezocht, allemaal met een oordeel.',
      view: 'Bekijken',
    },
    samples: {
      title: 'Voorbeeld proberen',
      madeUp: 'Verzonnen producten, om te zien wat een scan oplevert.',
      real: 'Een paar producten uit de lijst van de app, om te zien wat een scan oplevert.',
      offline: 'Je bent offline, dus een voorbeeld wordt pas opgezocht als je weer online bent.',
      none: 'Deze versie van de app heeft geen voorbeelden. Probeer iets uit je keukenkastje.',
      more: 'Andere tonen',
    },
  },
});
