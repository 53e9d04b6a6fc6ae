import { getProduct } from '../products';
import savePdf from './savePdf';
import renderTicket from './ticket';

/** Saves the booking's ticket or voucher and returns its path. The file's name omits the price mode. */
export default function saveTicket({ files, booking, branding, priceMode }) {
  return savePdf({
    files,
    directory: `bookings/${booking.id}/${priceMode}`,
    fileName: `${getProduct(booking.product).documentName} ${booking.pnr ?? booking.reference}`,
    html: renderTicket({ booking, branding, priceMode }),
  });
}
