/* global jest */
// On Android the library asks for its native dialogs at import, which would stop every component test.
module.exports =
  require('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker');
