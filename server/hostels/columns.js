import { foldText } from '@bunkside/rules/text.js';

/** Maps fields cast by hostelSchema to column values. An omitted field gives undefined. */
export function convertToColumns(fields) {
  return {
    name: fields.name,
    name_key: fields.name && foldText(fields.name),
    city: fields.city,
    city_key: fields.city && foldText(fields.city),
    address: fields.address,
    lat: fields.lat,
    lng: fields.lng,
    timezone: fields.timezone,
    currency: fields.currency,
    cover_photo_url: fields.coverPhotoUrl,
    phones: fields.phones && removeBlanksAndDuplicates(fields.phones),
    emails: fields.emails && removeBlanksAndDuplicates(fields.emails),
    website: fields.website,
    reservation_url: fields.reservationUrl,
    offer_text: fields.offerText,
    promo_code: fields.promoCode,
    review_url: fields.reviewUrl,
    wifi_name: fields.wifiName,
    wifi_password: fields.wifiPassword,
    checkout_time: fields.checkoutTime,
    // pg would encode an array as a PostgreSQL array instead of JSON.
    guide_sections: fields.guideSections && JSON.stringify(fields.guideSections),
  };
}

function removeBlanksAndDuplicates(contacts) {
  return [...new Set(contacts.filter(Boolean))];
}
