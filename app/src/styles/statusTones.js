/** The tone of every status, whatever record it belongs to. Its label is `status.<name>` in the locales. */
export const STATUS_TONES = {
  valid: 'success',
  used: 'warning',
  expired: 'danger',
  voided: 'danger',
  unknown: 'danger',
  unverified: 'neutral',
  checked: 'brand',

  pending: 'warning',
  confirmed: 'success',
  approved: 'success',
  rejected: 'danger',

  today: 'brand',
  assigned: 'brand',
  en_route: 'info',
  on_site: 'info',
  in_progress: 'warning',
  completed: 'success',
  cancelled: 'danger',

  booked: 'brand',
  checked_out: 'warning',
  returned: 'success',
  active: 'success',
  closed: 'neutral',

  available: 'success',
  in_use: 'info',
  maintenance: 'warning',
  expiring: 'warning',

  info: 'info',
  warning: 'warning',
  critical: 'danger',
  acknowledged: 'neutral',

  in: 'success',
  out: 'warning',
  sale: 'brand',
  refund: 'danger',
};

/** The status under which a scan is shown. An Unknown that the server has not seen accuses nobody. */
export const verdictName = ({ result, unverified }) => (unverified ? 'unverified' : result);
