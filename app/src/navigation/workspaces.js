import { CashScreen } from '../screens/App/Conductor/CashScreen.jsx';
import { CheckScreen } from '../screens/App/Conductor/CheckScreen.jsx';
import { SalesScreen } from '../screens/App/Conductor/SalesScreen.jsx';
import { SellScreen } from '../screens/App/Conductor/SellScreen.jsx';
import { ServiceScreen } from '../screens/App/Conductor/ServiceScreen.jsx';
import { SoldTicketScreen } from '../screens/App/Conductor/SoldTicketScreen.jsx';
import { BookingScreen } from '../screens/App/Counter/BookingScreen.jsx';
import { BookingsScreen } from '../screens/App/Counter/BookingsScreen.jsx';
import { CustomerScreen } from '../screens/App/Counter/CustomerScreen.jsx';
import { CustomersScreen } from '../screens/App/Counter/CustomersScreen.jsx';
import { HandOversScreen } from '../screens/App/Counter/HandOversScreen.jsx';
import { RegisterScreen } from '../screens/App/Counter/RegisterScreen.jsx';
import { MissionScreen } from '../screens/App/Driver/MissionScreen.jsx';
import { MissionsScreen } from '../screens/App/Driver/MissionsScreen.jsx';
import { MyFileScreen } from '../screens/App/Driver/MyFileScreen.jsx';
import { ScheduleScreen } from '../screens/App/Driver/ScheduleScreen.jsx';
import { TodayScreen } from '../screens/App/Driver/TodayScreen.jsx';
import { VehicleScreen } from '../screens/App/Driver/VehicleScreen.jsx';
import { AlertsScreen } from '../screens/App/Manager/AlertsScreen.jsx';
import { ApprovalsScreen } from '../screens/App/Manager/ApprovalsScreen.jsx';
import { FleetScreen } from '../screens/App/Manager/FleetScreen.jsx';

/**
 * The workspaces, one for each role. A screen's title is `titles.<name>` in the locales.
 * `details` open over the tabs, by id. `offline` lists the reads that are fetched before any tab asks for them.
 * `screen` is a function, so that a screen's code is run when it is first shown and not while the app opens.
 */
const WORKSPACES = [
  {
    role: 'conductor',
    icon: 'ticket',
    tabs: [
      { name: 'Service', icon: 'bus', screen: () => ServiceScreen },
      { name: 'Sell', icon: 'ticket', screen: () => SellScreen },
      { name: 'Check', icon: 'scan', screen: () => CheckScreen },
      { name: 'Cash', icon: 'cash', screen: () => CashScreen },
      { name: 'Sales', icon: 'sales', screen: () => SalesScreen },
    ],
    details: [{ name: 'SoldTicket', screen: () => SoldTicketScreen }],
    offline: [['fares']],
  },
  {
    role: 'driver',
    icon: 'driver',
    tabs: [
      { name: 'Today', icon: 'clock', screen: () => TodayScreen },
      { name: 'Missions', icon: 'mission', screen: () => MissionsScreen },
      { name: 'Vehicle', icon: 'vehicle', screen: () => VehicleScreen },
      { name: 'MyFile', icon: 'driver', screen: () => MyFileScreen },
      { name: 'Schedule', icon: 'schedule', screen: () => ScheduleScreen },
    ],
    details: [{ name: 'Mission', screen: () => MissionScreen }],
    offline: [['shift'], ['missions'], ['ownVehicle'], ['ownFile']],
  },
  {
    role: 'counter',
    icon: 'counter',
    tabs: [
      { name: 'Bookings', icon: 'booking', screen: () => BookingsScreen },
      { name: 'Departures', icon: 'departure', screen: () => HandOversScreen, params: { status: 'booked' } },
      { name: 'Returns', icon: 'returns', screen: () => HandOversScreen, params: { status: 'checked_out' } },
      { name: 'Customers', icon: 'customer', screen: () => CustomersScreen },
      { name: 'Register', icon: 'register', screen: () => RegisterScreen },
    ],
    details: [
      { name: 'Booking', screen: () => BookingScreen },
      { name: 'Customer', screen: () => CustomerScreen },
    ],
    offline: [['bookings', { status: 'booked' }], ['bookings', { status: 'checked_out' }], ['vehicles']],
  },
  {
    role: 'manager',
    icon: 'manager',
    tabs: [
      { name: 'Vehicles', icon: 'vehicle', screen: () => FleetScreen },
      { name: 'Alerts', icon: 'alert', screen: () => AlertsScreen },
      { name: 'Approvals', icon: 'approval', screen: () => ApprovalsScreen },
    ],
    details: [],
    offline: [],
  },
];

export const workspacesOf = (user) => WORKSPACES.filter(({ role }) => user.roles.includes(role));
