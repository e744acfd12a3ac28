import { defineStrings } from '../defineStrings';

export const capture = defineStrings({
  en: {
    sample: 'Try a sample',
    modes: { label: 'What to scan', barcode: 'Barcode', list: 'Ingredient list' },
    camera: {
      denied: {
        title: 'Scanning needs the camera',
        text: 'It only reads barcodes and ingredient lists, and no photo is kept. You can also type below.',
      },
      blocked: {
        title: 'The camera is turned off for this app',
        text: 'Turn it on in your settings to scan. No photo is kept. You can also type below.',
      },
      unavailable: {
        title: 'No camera is available',
        text: 'This device has none, or another app is using it. You can type below instead.',
      },
      allow: 'Allow the camera',
      settings: 'Open settings',
      settingsByHand: "Allow the camera in your settings. In a browser, that's the icon beside the address.",
      torch: 'Torch',
    },
    barcode: {
      aim: 'Hold the barcode in the frame',
      tip: 'Not reading? Hold the pack a little further away, or type the digits.',
      outsideFrame: 'Move the barcode into the frame',
      held: 'You just scanned this product',
      again: 'Scan it again',
      noDecoder: "The barcode reader couldn't be loaded. Check your connection, or type the digits.",
    },
    photo: {
      title: 'Photograph the ingredients',
      take: 'Take the photo',
      aiming: 'Fit the whole list in the frame',
      reading: 'Reading the text',
      noText: 'No text found, try better light',
      noPhoto: "The photo couldn't be taken. Try again.",
      unreadable: "Text recognition isn't working now. You can type the list below.",
    },
    typed: {
      label: 'Type the barcode',
      lookUp: 'Look up',
      list: 'Type or paste the ingredients',
      empty: 'Type the digits under the bars first.',
      characters: 'A barcode has only digits. For text, choose Ingredient list.',
      length: 'A barcode has 8, 12 or 13 digits, and this has {{digitCount}}.',
      checkDigit: "The last digit, a check digit, doesn't fit the others. Compare them with the pack.",
    },
    notFood: {
      book: 'This code belongs to a book or magazine, so it has no ingredients.',
      coupon: 'This code belongs to a coupon or receipt. Scan the code on the pack itself.',
    },
    editor: {
      title: 'Ingredient list',
      text: 'Ingredients',
      placeholder: 'For example: wheat flour, water, onion, salt',
      name: 'Product name (optional)',
      analyse: 'Analyse',
      empty: 'Type or paste the ingredient list first.',
      compare: 'Check that the whole list is here, and correct what was misread.',
      barcode: 'Barcode {{digits}}. The app remembers this list for your next scan.',
      cut: 'The text was cut at {{limit}} characters. What came after that is not analysed.',
    },
  },
  nl: {
    sample: 'Voorbeeld proberen',
    modes: { label: 'Wat je scant', barcode: 'Barcode', list: 'Ingrediëntenlijst' },
    camera: {
      denied: {
        title: 'Je hebt de camera nodig',
        text: "Die leest alleen barcodes en ingrediëntenlijsten. Foto's worden niet bewaard. Je kunt ook hieronder typen.",
      },
      blocked: {
        title: 'De camera staat uit voor deze app',
        text: "Zet hem aan in je instellingen om te scannen. Foto's worden niet bewaard. Je kunt ook hieronder typen.",
      },
      unavailable: {
        title: 'Er is geen camera beschikbaar',
        text: 'Dit apparaat heeft er geen, of een andere app gebruikt hem. Je kunt wel hieronder typen.',
      },
      allow: 'Camera toestaan',
      settings: 'Instellingen openen',
      settingsByHand:
        'Sta de camera toe in je instellingen. In een browser is dat het pictogram naast het adres.',
      torch: 'Zaklamp',
    },
    barcode: {
      aim: 'Houd de barcode in het kader',
      tip: 'Lukt het niet? Houd de verpakking iets verder weg, of typ de cijfers.',
      outsideFrame: 'Schuif de barcode in het kader',
      held: 'Dit heb je net gescand',
      again: 'Opnieuw scannen',
      noDecoder: 'De barcodelezer kon niet worden geladen. Controleer je verbinding, of typ de cijfers.',
    },
    photo: {
      title: 'Fotografeer de ingrediënten',
      take: 'Foto maken',
      aiming: 'Houd de hele lijst in het kader',
      reading: 'De tekst wordt gelezen',
      noText: 'Geen tekst gevonden, probeer het met beter licht',
      noPhoto: 'De foto is niet gelukt. Probeer het opnieuw.',
      unreadable: 'Tekstherkenning werkt nu niet. Je kunt de lijst hieronder typen.',
    },
    typed: {
      label: 'Typ de barcode',
      lookUp: 'Opzoeken',
      list: 'Typ of plak de ingrediënten',
      empty: 'Typ eerst de cijfers onder de streepjes.',
      characters: 'Een barcode heeft alleen cijfers. Kies Ingrediëntenlijst voor tekst.',
      length: 'Een barcode heeft 8, 12 of 13 cijfers, en deze heeft er {{digitCount}}.',
      checkDigit:
        'Het laatste cijfer, een controlecijfer, past niet bij de rest. Vergelijk ze met de verpakking.',
    },
    notFood: {
      book: 'Deze barcode hoort bij een boek of tijdschrift en heeft dus geen ingrediënten.',
      coupon: 'Deze barcode hoort bij een kortingsbon of kassabon. Scan de barcode op de verpakking zelf.',
    },
    editor: {
      title: 'Ingrediëntenlijst',
      text: 'Ingrediënten',
      placeholder: 'Bijvoorbeeld: tarwebloem, water, ui, zout',
      name: 'Productnaam (optioneel)',
      analyse: 'Analyseren',
      empty: 'Typ of plak eerst de ingrediëntenlijst.',
      compare: 'Kijk of de hele lijst er staat, en verbeter wat verkeerd is gelezen.',
      barcode: 'Barcode {{digits}}. De app onthoudt deze lijst voor je volgende scan.',
      cut: 'De tekst is afgekapt op {{limit}} tekens. Wat daarna kwam, wordt niet geanalyseerd.',
    },
  },
});
