const { createElement } = require('react');

/** The system's calendar: a view on iOS, a dialog on Android. `calendar.choose(date)` picks a day in the one last shown. */
const calendar = { choose: null };
const show = ({ onValueChange }) => (calendar.choose = (date) => onValueChange({ nativeEvent: {} }, date));

function DateTimePicker(props) {
  show(props);
  return createElement('DateTimePicker', props);
}

module.exports = { __esModule: true, default: DateTimePicker, DateTimePickerAndroid: { open: show }, calendar };
