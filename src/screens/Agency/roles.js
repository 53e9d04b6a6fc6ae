export const ROLES = {
  owner: { label: 'Owner' },
  staff: { label: 'Staff', description: 'Books and manages bookings from the agency’s balance' },
  corporate: { label: 'Corporate', description: 'Like staff, with a GSTIN on every booking' },
};
