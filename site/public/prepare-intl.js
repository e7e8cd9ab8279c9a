// The first use of `Intl` loads its data. This does it while the bundle is still downloading.
new Intl.DateTimeFormat(undefined, { dateStyle: 'full', timeStyle: 'short' }).format();
new Intl.NumberFormat(undefined, { style: 'currency', currency: 'EUR' }).format(0);
