/** A company's row, by "id", "publicId" or "productNumber". */
export function findCompany({ db }, column, value) {
  return db.selectFrom('companies').selectAll().where(column, '=', value).executeTakeFirst();
}

/** Product numbers are stored in capitals and may be typed in any case. */
export function tidyProductNumber(typed) {
  return typed.trim().toUpperCase();
}

export function showCompany(row) {
  return {
    id: row.publicId,
    productNumber: row.productNumber,
    name: row.name,
    paymentMethods: JSON.parse(row.paymentMethods),
    printingEnabled: row.printingEnabled === 1,
    currency: row.currency,
    timeZone: row.timeZone,
    singleSignOn: row.ssoIssuer !== null,
  };
}
