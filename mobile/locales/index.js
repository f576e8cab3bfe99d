/** Every label, by language. */
import common_en from './parts/common.en.json';
import typing_en from './parts/typing.en.json';
import errors_en from './parts/errors.en.json';
import account_en from './parts/account.en.json';
import field_en from './parts/field.en.json';
import dashboard_en from './parts/dashboard.en.json';
import costs_en from './parts/costs.en.json';
import projects_en from './parts/projects.en.json';
import common_ro from './parts/common.ro.json';
import typing_ro from './parts/typing.ro.json';
import errors_ro from './parts/errors.ro.json';
import account_ro from './parts/account.ro.json';
import field_ro from './parts/field.ro.json';
import dashboard_ro from './parts/dashboard.ro.json';
import costs_ro from './parts/costs.ro.json';
import projects_ro from './parts/projects.ro.json';
import common_es from './parts/common.es.json';
import typing_es from './parts/typing.es.json';
import errors_es from './parts/errors.es.json';
import account_es from './parts/account.es.json';
import field_es from './parts/field.es.json';
import dashboard_es from './parts/dashboard.es.json';
import costs_es from './parts/costs.es.json';
import projects_es from './parts/projects.es.json';
import common_fr from './parts/common.fr.json';
import typing_fr from './parts/typing.fr.json';
import errors_fr from './parts/errors.fr.json';
import account_fr from './parts/account.fr.json';
import field_fr from './parts/field.fr.json';
import dashboard_fr from './parts/dashboard.fr.json';
import costs_fr from './parts/costs.fr.json';
import projects_fr from './parts/projects.fr.json';
import common_de from './parts/common.de.json';
import typing_de from './parts/typing.de.json';
import errors_de from './parts/errors.de.json';
import account_de from './parts/account.de.json';
import field_de from './parts/field.de.json';
import dashboard_de from './parts/dashboard.de.json';
import costs_de from './parts/costs.de.json';
import projects_de from './parts/projects.de.json';

const merge = (into, from) => {
  for (const [key, value] of Object.entries(from))
    into[key] = typeof value === 'object' ? merge(into[key] ?? {}, value) : value;
  return into;
};

export const labels = {
  en: [common_en, typing_en, errors_en, account_en, field_en, dashboard_en, costs_en, projects_en].reduce(
    merge,
    {},
  ),
  ro: [common_ro, typing_ro, errors_ro, account_ro, field_ro, dashboard_ro, costs_ro, projects_ro].reduce(
    merge,
    {},
  ),
  es: [common_es, typing_es, errors_es, account_es, field_es, dashboard_es, costs_es, projects_es].reduce(
    merge,
    {},
  ),
  fr: [common_fr, typing_fr, errors_fr, account_fr, field_fr, dashboard_fr, costs_fr, projects_fr].reduce(
    merge,
    {},
  ),
  de: [common_de, typing_de, errors_de, account_de, field_de, dashboard_de, costs_de, projects_de].reduce(
    merge,
    {},
  ),
};
