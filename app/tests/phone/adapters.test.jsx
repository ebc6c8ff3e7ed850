import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { I18nextProvider } from 'react-i18next';
import { Platform, TextInput } from 'react-native';
import { HouseLook } from '../../src/components/atoms/HouseLook.jsx';
import { CodeEntry } from '../../src/components/organisms/CodeEntry.jsx';
import { MapPanel } from '../../src/components/organisms/MapPanel.jsx';
import { i18n } from '../../src/core/i18n.js';
import { DateInput } from '../../src/services/device/DateInput';

jest.useFakeTimers();

const show = (element) =>
  render(
    <I18nextProvider i18n={i18n}>
      <HouseLook>{element}</HouseLook>
    </I18nextProvider>,
  );

function showMap(hasKey) {
  Constants.expoConfig.extra.maps = { [Platform.OS]: hasKey };
  show(<MapPanel points={[{ id: 'a', lat: 36.7, lng: -4.4, title: 'BUS 1' }]} />);
}

test('without a key no map is mounted, and the panel says why', () => {
  showMap(false);
  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByText(/no Google Maps key/)).toBeTruthy();
});

test("with a key it is Google's map with a marker, and stays once its tiles have come", () => {
  showMap(true);
  expect(screen.getByTestId('marker').props.coordinate).toEqual({ latitude: 36.7, longitude: -4.4 });
  fireEvent(screen.getByTestId('map'), 'mapLoaded');
  act(() => jest.advanceTimersByTime(60_000));
  expect(screen.getByTestId('map').props.provider).toBe('google');
});

test('when tiles never come, the panel says so', () => {
  showMap(true);
  act(() => jest.advanceTimersByTime(60_000));
  expect(screen.getByText('The map could not be loaded.')).toBeTruthy();
});

test("the platform's picker gives a time on the company's clock, whatever the phone's zone", () => {
  const onChange = jest.fn();
  show(<DateInput withTime label="Pickup" value="2030-06-01T10:00" display="1 Jun" onChange={onChange} />);
  const picked = new Date('2030-06-02T23:30Z');
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Pickup'), 'valueChange', {}, picked);
  } else {
    fireEvent.press(screen.getByText('1 Jun'));
    for (const step of [0, 1]) DateTimePickerAndroid.open.mock.calls[step][0].onValueChange({}, picked);
  }
  expect(onChange.mock.calls).toEqual([['2030-06-02T23:30']]);
});

test('the code field opens the keyboard when tapped, and takes a lost focus back without it', () => {
  show(<CodeEntry listening onCode={() => {}} />);
  const field = () => screen.getByLabelText('Ticket code');
  const { focus } = TextInput.prototype;
  /** Whether the field asks for the focus after these events, and whether it would bring the keyboard. */
  function after(...events) {
    focus.mockClear();
    for (const event of events) fireEvent(field(), event);
    act(() => jest.advanceTimersByTime(100));
    return [focus.mock.calls.length, field().props.showSoftInputOnFocus];
  }
  expect(after()).toEqual([1, false]);
  expect(after('focus', 'blur')).toEqual([1, false]);
  expect(after('focus', 'touchEnd', 'blur')).toEqual([1, true]);
  expect(after('focus', 'blur')).toEqual([1, false]);
});
