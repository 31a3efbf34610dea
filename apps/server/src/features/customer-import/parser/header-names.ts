import type { Language } from '@shoe-repair/domain/language';

/** Comma-separated headers. Case, diacritics, spaces and punctuation are ignored in comparisons. */
export const HEADER_NAMES = {
  fullName: {
    en: 'full name, customer name, client name, contact name, display name, name and surname, name surname, first and last name',
    tr: 'ad soyad, adı soyadı, ad soyadı, ad ve soyad, isim soyisim, müşteri adı, müşteri adı soyadı',
    de: 'Kundenname, vollständiger Name, Vor- und Nachname, Name Vorname, Vorname Nachname, Anzeigename',
    fr: 'nom complet, nom du client, nom client, nom et prénom, nom prénom, prénom nom, prénom et nom',
    es: 'nombre completo, nombre y apellidos, nombre y apellido, apellidos y nombre, nombre del cliente',
    ar: 'الاسم الكامل, الاسم بالكامل, اسم العميل, اسم الزبون',
    ru: 'ФИО, ФИО клиента, полное имя, имя клиента, имя и фамилия, фамилия имя, фамилия имя отчество',
    ja: '氏名, お名前, 顧客名, お客様名, フルネーム',
    ko: '성명, 성함, 고객명, 고객 이름',
    zh: '姓名, 全名, 客户姓名, 客户名称, 客户名, 顾客姓名',
  },
  /** The whole name, unless another column holds only the first or only the last name. */
  name: {
    en: 'name, names',
    tr: 'ad, adı, isim',
    de: 'Name',
    fr: 'nom',
    es: 'nombre, nombres',
    ar: 'الاسم, اسم',
    ru: 'имя',
    ja: '名前',
    ko: '이름',
    zh: '名字, 名称',
  },
  firstName: {
    en: 'first name, first, given name, forename, customer first name',
    tr: 'ön ad, ilk ad',
    de: 'Vorname',
    fr: 'prénom',
    es: 'nombre de pila, primer nombre',
    ar: 'الاسم الأول',
    ja: '名',
    zh: '名',
  },
  middleName: {
    en: 'middle name, additional name',
    tr: 'ikinci ad',
    de: 'weitere Vornamen, zweiter Vorname',
    fr: 'deuxième prénom',
    es: 'segundo nombre',
    ar: 'الاسم الأوسط, اسم الأب',
    ru: 'отчество',
    ja: 'ミドルネーム',
    ko: '중간 이름',
    zh: '中间名',
  },
  lastName: {
    en: 'last name, last, surname, family name, customer last name',
    tr: 'soyad, soyadı, soyisim',
    de: 'Nachname, Familienname, Zuname',
    fr: 'nom de famille',
    es: 'apellido, apellidos, primer apellido, segundo apellido, apellido paterno, apellido materno',
    ar: 'اسم العائلة, العائلة, الاسم الأخير, اللقب',
    ru: 'фамилия',
    ja: '姓, 苗字',
    ko: '성',
    zh: '姓, 姓氏',
  },
  /** Can also hold a customer number, so it is used only if there is no name column. */
  customer: {
    en: 'customer, client, contact, company',
    tr: 'müşteri',
    de: 'Kunde, Firma',
    fr: 'client',
    es: 'cliente',
    ar: 'العميل, الزبون',
    ru: 'клиент, заказчик',
    ja: '顧客, お客様',
    ko: '고객',
    zh: '客户, 顾客, 联系人',
  },
  notes: {
    en: 'notes, note, comments, comment, remarks, memo, customer notes',
    tr: 'not, notlar, açıklama',
    de: 'Notiz, Notizen, Bemerkung, Bemerkungen, Anmerkung, Anmerkungen, Kommentar',
    fr: 'notes, remarque, remarques, commentaire, commentaires',
    es: 'nota, notas, observaciones, comentario, comentarios',
    ar: 'ملاحظات, الملاحظات, ملاحظة',
    ru: 'заметки, заметка, примечание, примечания, комментарий, комментарии',
    ja: 'メモ, 備考',
    ko: '메모, 비고',
    zh: '备注, 附注',
  },
} satisfies Record<string, Partial<Record<Language, string>>>;

// Phone headers vary too much for a list ("Phone 1 - Value", "Telefon privat"), so these patterns
// match a part of the header, after `normalizeSearchText`.
export const MOBILE_HEADER_PATTERN =
  /\b(mobil|cell|handy|cep\b|gsm|portable|movil|celular|whatsapp)|^моб|мобильн|сотов|جوال|موبايل|محمول|نقال|携帯|휴대|핸드폰|手机/;
export const PHONE_HEADER_PATTERN =
  /phone(?!ti)|telefon|\b(tel|telno|telnr|telf|tlf|tfno)\b|rufn|festnetz|contact (no|number)|телефон|^тел\.?$|هاتف|تليفون|تلفون|電話|連絡先|전화|연락처|电话|联系方式/;
export const PHONE_ATTRIBUTE_PATTERN = /\b(type|label|fax|extension|carrier)\b/;
