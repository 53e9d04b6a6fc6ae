// Each route maps to a function that returns its screen, so Metro loads a screen on first use.
import HomeScreen from '../screens/Home/HomeScreen';

/** The first is where a signed-out user starts. */
export const SIGNED_OUT_ROUTES = {};

/** Home, Bookings, Wallet and Agency, in the tab bar's order. */
export const TAB_ROUTES = {
  Home: () => HomeScreen,
};

/** Screens that open over the tabs. */
export const SIGNED_IN_ROUTES = {};
