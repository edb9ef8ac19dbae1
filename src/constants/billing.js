export const PRO_PRODUCT_ID = 'sunspot_pro';

export const BILLING_UNAVAILABLE = 'BILLING_UNAVAILABLE';
export const BILLING_ERROR = 'BILLING_ERROR';
