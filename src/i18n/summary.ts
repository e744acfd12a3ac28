import { defineStrings } from './defineStrings';

export const summary = defineStrings({ en: {}, nl: {} });
