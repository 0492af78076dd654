// Node has parts of Intl that Hermes lacks, and would hide a call that fails on a phone.
for (const name of ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter'])
  delete Intl[name];
for (const { prototype } of [Intl.DateTimeFormat, Intl.NumberFormat]) {
  for (const name of ['formatRange', 'formatRangeToParts', 'formatToParts']) delete prototype[name];
}
