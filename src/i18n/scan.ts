import { defineStrings } from './defineStrings';

export const scan = defineStrings({
  en: {
    history: 'Scan history',
    sample: 'Try a sample',
    modes: { label: 'What to scan', barcode: 'Barcode', list: 'Ingredient list' },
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
      counter: '{{used}} of {{limit}} characters',
      name: 'Product name (optional)',
      analyse: 'Analyse',
      empty: 'Type or paste the ingredient list first.',
      compare: 'Compare the text with the pack, and correct what was misread.',
      barcode: 'Barcode {{digits}}. The app remembers this list for your next scan.',
      cut: 'The text was cut at {{limit}} characters. What came after that is not analysed.',
    },
  },
  nl: {
    history: 'Scangeschiedenis',
    sample: 'Probeer een voorbeeld',
    modes: { label: 'Wat je scant', barcode: 'Streepjescode', list: 'Ingrediëntenlijst' },
    typed: {
      label: 'Typ de streepjescode',
      lookUp: 'Opzoeken',
      list: 'Typ of plak de ingrediënten',
      empty: 'Typ eerst de cijfers onder de streepjes.',
      characters: 'Een streepjescode heeft alleen cijfers. Kies Ingrediëntenlijst voor tekst.',
      length: 'Een streepjescode heeft 8, 12 of 13 cijfers, en deze heeft er {{digitCount}}.',
      checkDigit:
        'Het laatste cijfer, een controlecijfer, past niet bij de rest. Vergelijk ze met de verpakking.',
    },
    notFood: {
      book: 'Deze code hoort bij een boek of tijdschrift en heeft dus geen ingrediënten.',
      coupon: 'Deze code hoort bij een kortingsbon of kassabon. Scan de code op de verpakking zelf.',
    },
    editor: {
      title: 'Ingrediëntenlijst',
      text: 'Ingrediënten',
      placeholder: 'Bijvoorbeeld: tarwebloem, water, ui, zout',
      counter: '{{used}} van {{limit}} tekens',
      name: 'Productnaam (niet verplicht)',
      analyse: 'Analyseren',
      empty: 'Typ of plak eerst de ingrediëntenlijst.',
      compare: 'Vergelijk de tekst met de verpakking en verbeter wat verkeerd is gelezen.',
      barcode: 'Streepjescode {{digits}}. De app onthoudt deze lijst voor je volgende scan.',
      cut: 'De tekst is na {{limit}} tekens afgebroken. Wat daarna kwam, wordt niet geanalyseerd.',
    },
  },
});
