// Each route maps to a function that returns its screen, so Metro loads a screen on first use.
import BookingDetailScreen from '../screens/BookingDetail/BookingDetailScreen';
import AirlineContactsScreen from '../screens/Flights/AirlineContactsScreen';
import FlightResultsScreen from '../screens/Flights/FlightResultsScreen';
import FlightSearchScreen from '../screens/Flights/FlightSearchScreen';
import HomeScreen from '../screens/Home/HomeScreen';
import GroupOutcomeScreen from '../screens/Payment/GroupOutcomeScreen';
import PaymentScreen from '../screens/Payment/PaymentScreen';
import ReviewScreen from '../screens/Review/ReviewScreen';

/** The first is where a signed-out user starts. */
export const SIGNED_OUT_ROUTES = {};

/** Home, Bookings, Wallet and Agency, in the tab bar's order. */
export const TAB_ROUTES = {
  Home: () => HomeScreen,
};

/** Screens that open over the tabs. */
export const SIGNED_IN_ROUTES = {
  Review: () => ReviewScreen,
  Payment: () => PaymentScreen,
  GroupOutcome: () => GroupOutcomeScreen,
  BookingDetail: () => BookingDetailScreen,
  FlightSearch: () => FlightSearchScreen,
  FlightResults: () => FlightResultsScreen,
  AirlineContacts: () => AirlineContactsScreen,
};
