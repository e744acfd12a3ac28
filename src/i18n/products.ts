import { defineStrings } from './defineStrings';

export const products = defineStrings({ en: {}, nl: {} });
