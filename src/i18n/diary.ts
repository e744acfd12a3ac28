import { defineStrings } from './defineStrings';

export const diary = defineStrings({
  en: {
    types: { meal: 'Meal', symptom: 'Symptom', stress: 'Stress', note: 'Note' },
    symptoms: { bloating: 'Bloating', pain: 'Pain', gas: 'Gas', urgency: 'Urgency' },
    portions: { small: 'Small', normal: 'Normal', large: 'Large' },
    stoolForms: {
      1: 'Separate hard lumps',
      2: 'Firm and lumpy',
      3: 'Formed, with cracks',
      4: 'Smooth and soft',
      5: 'Soft separate pieces',
      6: 'Mushy',
      7: 'Watery',
    },
  },
  nl: {
    types: { meal: 'Maaltijd', symptom: 'Klachten', stress: 'Stress', note: 'Notitie' },
    symptoms: { bloating: 'Opgeblazen gevoel', pain: 'Buikpijn', gas: 'Winderigheid', urgency: 'Aandrang' },
    portions: { small: 'Klein', normal: 'Normaal', large: 'Groot' },
    stoolForms: {
      1: 'Losse harde keutels',
      2: 'Stevig en klonterig',
      3: 'Gevormd, met barstjes',
      4: 'Glad en zacht',
      5: 'Zachte losse stukjes',
      6: 'Brijig',
      7: 'Waterig',
    },
  },
});
