// Each route maps to a function that returns its screen, which babel.config.js loads on first use.
import ActivityOptionsScreen from '../screens/Activities/ActivityOptionsScreen';
import ActivityResultsScreen from '../screens/Activities/ActivityResultsScreen';
import ActivitySearchScreen from '../screens/Activities/ActivitySearchScreen';
import AboutScreen from '../screens/Agency/AboutScreen';
import AgencyScreen from '../screens/Agency/AgencyScreen';
import BrandingScreen from '../screens/Agency/BrandingScreen';
import ChangePasswordScreen from '../screens/Agency/ChangePasswordScreen';
import DeletionScreen from '../screens/Agency/DeletionScreen';
import EarningsScreen from '../screens/Agency/EarningsScreen';
import MarkupScreen from '../screens/Agency/MarkupScreen';
import MarkupsScreen from '../screens/Agency/MarkupsScreen';
import SavedCustomersScreen from '../screens/Agency/SavedCustomersScreen';
import TeamScreen from '../screens/Agency/TeamScreen';
import TeamUserScreen from '../screens/Agency/TeamUserScreen';
import AlertsScreen from '../screens/Alerts/AlertsScreen';
import ForgotPasswordScreen from '../screens/Auth/ForgotPasswordScreen';
import RegisterScreen from '../screens/Auth/RegisterScreen';
import ResetPasswordScreen from '../screens/Auth/ResetPasswordScreen';
import SignInScreen from '../screens/Auth/SignInScreen';
import VerifyCodeScreen from '../screens/Auth/VerifyCodeScreen';
import ModifyScreen from '../screens/BookingChanges/ModifyScreen';
import ReissueScreen from '../screens/BookingChanges/ReissueScreen';
import BookingDetailScreen from '../screens/BookingDetail/BookingDetailScreen';
import BookingSearchScreen from '../screens/Bookings/BookingSearchScreen';
import BookingsScreen from '../screens/Bookings/BookingsScreen';
import BusResultsScreen from '../screens/Buses/BusResultsScreen';
import BusSearchScreen from '../screens/Buses/BusSearchScreen';
import BusSeatsScreen from '../screens/Buses/BusSeatsScreen';
import BusStopsScreen from '../screens/Buses/BusStopsScreen';
import BusTrackingScreen from '../screens/Buses/BusTrackingScreen';
import AirlineContactsScreen from '../screens/Flights/AirlineContactsScreen';
import FlightResultsScreen from '../screens/Flights/FlightResultsScreen';
import FlightSearchScreen from '../screens/Flights/FlightSearchScreen';
import ForexSimScreen from '../screens/ForexSim/ForexSimScreen';
import NewForexSimScreen from '../screens/ForexSim/NewForexSimScreen';
import HelpScreen from '../screens/Help/HelpScreen';
import HomeScreen from '../screens/Home/HomeScreen';
import HotelResultsScreen from '../screens/Hotels/HotelResultsScreen';
import HotelSearchScreen from '../screens/Hotels/HotelSearchScreen';
import RoomSelectScreen from '../screens/Hotels/RoomSelectScreen';
import InsuranceResultsScreen from '../screens/Insurance/InsuranceResultsScreen';
import InsuranceSearchScreen from '../screens/Insurance/InsuranceSearchScreen';
import InvoicesScreen from '../screens/Invoices/InvoicesScreen';
import NewInvoiceScreen from '../screens/Invoices/NewInvoiceScreen';
import KycScreen from '../screens/Kyc/KycScreen';
import PackageBuilderScreen from '../screens/Packages/PackageBuilderScreen';
import PackageDetailScreen from '../screens/Packages/PackageDetailScreen';
import PackageReviewScreen from '../screens/Packages/PackageReviewScreen';
import GroupOutcomeScreen from '../screens/Payment/GroupOutcomeScreen';
import PaymentScreen from '../screens/Payment/PaymentScreen';
import ReviewScreen from '../screens/Review/ReviewScreen';
import CabSearchScreen from '../screens/Rides/CabSearchScreen';
import { CabResultsScreen, TransferResultsScreen } from '../screens/Rides/RideResults';
import TransferSearchScreen from '../screens/Rides/TransferSearchScreen';
import VisaApplicationScreen from '../screens/Visas/VisaApplicationScreen';
import VisaResultsScreen from '../screens/Visas/VisaResultsScreen';
import VisaSearchScreen from '../screens/Visas/VisaSearchScreen';
import DepositClaimScreen from '../screens/Wallet/DepositClaimScreen';
import DepositClaimsScreen from '../screens/Wallet/DepositClaimsScreen';
import ExportScreen from '../screens/Wallet/ExportScreen';
import TopUpResultScreen from '../screens/Wallet/TopUpResultScreen';
import TopUpScreen from '../screens/Wallet/TopUpScreen';
import WalletScreen from '../screens/Wallet/WalletScreen';

/** The first is where a signed-out user starts. */
export const SIGNED_OUT_ROUTES = {
  SignIn: () => SignInScreen,
  Register: () => RegisterScreen,
  VerifyCode: () => VerifyCodeScreen,
  ForgotPassword: () => ForgotPasswordScreen,
  ResetPassword: () => ResetPasswordScreen,
};

/** Home, Bookings, Wallet and Agency, in the tab bar's order. */
export const TAB_ROUTES = {
  Home: () => HomeScreen,
  Bookings: () => BookingsScreen,
  Wallet: () => WalletScreen,
  Agency: () => AgencyScreen,
};

/** Screens that open over the tabs. */
export const SIGNED_IN_ROUTES = {
  Kyc: () => KycScreen,
  TopUp: () => TopUpScreen,
  TopUpResult: () => TopUpResultScreen,
  DepositClaim: () => DepositClaimScreen,
  DepositClaims: () => DepositClaimsScreen,
  Export: () => ExportScreen,
  Branding: () => BrandingScreen,
  Markups: () => MarkupsScreen,
  Markup: () => MarkupScreen,
  Team: () => TeamScreen,
  TeamUser: () => TeamUserScreen,
  ChangePassword: () => ChangePasswordScreen,
  Earnings: () => EarningsScreen,
  SavedCustomers: () => SavedCustomersScreen,
  Deletion: () => DeletionScreen,
  About: () => AboutScreen,
  Review: () => ReviewScreen,
  Payment: () => PaymentScreen,
  PackageBuilder: () => PackageBuilderScreen,
  PackageReview: () => PackageReviewScreen,
  PackageDetail: () => PackageDetailScreen,
  GroupOutcome: () => GroupOutcomeScreen,
  BookingDetail: () => BookingDetailScreen,
  BookingSearch: () => BookingSearchScreen,
  Alerts: () => AlertsScreen,
  Reissue: () => ReissueScreen,
  ModifyBooking: () => ModifyScreen,
  Invoices: () => InvoicesScreen,
  NewInvoice: () => NewInvoiceScreen,
  Help: () => HelpScreen,
  FlightSearch: () => FlightSearchScreen,
  FlightResults: () => FlightResultsScreen,
  AirlineContacts: () => AirlineContactsScreen,
  HotelResults: () => HotelResultsScreen,
  HotelSearch: () => HotelSearchScreen,
  RoomSelect: () => RoomSelectScreen,
  VisaSearch: () => VisaSearchScreen,
  VisaResults: () => VisaResultsScreen,
  VisaApplication: () => VisaApplicationScreen,
  ForexSim: () => ForexSimScreen,
  NewForexSim: () => NewForexSimScreen,
  BusResults: () => BusResultsScreen,
  BusSearch: () => BusSearchScreen,
  BusSeats: () => BusSeatsScreen,
  BusStops: () => BusStopsScreen,
  BusTracking: () => BusTrackingScreen,
  CabSearch: () => CabSearchScreen,
  CabResults: () => CabResultsScreen,
  TransferSearch: () => TransferSearchScreen,
  TransferResults: () => TransferResultsScreen,
  ActivitySearch: () => ActivitySearchScreen,
  ActivityResults: () => ActivityResultsScreen,
  ActivityOptions: () => ActivityOptionsScreen,
  InsuranceSearch: () => InsuranceSearchScreen,
  InsuranceResults: () => InsuranceResultsScreen,
};
