// Hermes has none.
delete Intl.PluralRules;
