import { getProduct } from '../products';
import savePdf from './savePdf';
import renderTicket from './ticket';

/** Holds every PDF of one booking. */
export function getBookingDirectory(bookingId) {
  return `bookings/${bookingId}`;
}

/** Saves the booking's ticket or voucher and returns its path. The file's name omits the price mode. */
export default function saveTicket({ files, booking, branding, priceMode }) {
  return savePdf({
    files,
    directory: `${getBookingDirectory(booking.id)}/${priceMode}`,
    fileName: `${getProduct(booking.product).documentName} ${booking.pnr ?? booking.reference}`,
    html: renderTicket({ booking, branding, priceMode }),
  });
}
