"""Header words in English, French, Spanish, German and Portuguese, without case or accents.

A header is looked up after its numbers and filler words are removed, so "E-mail 2 - Value"
and "Adresse e-mail du patient" both reduce to "e mail". Any other word prevents a match, which
keeps "Emergency phone", "E-mail Type" and "Nom de naissance" out.
"""

from calendula.imports.records import ImportField


def split_terms(*lines: str) -> frozenset[str]:
    return frozenset(term for line in lines for term in line.split(", "))


PERSON_WORDS = split_terms(
    "client, customer, patient, patiente, cliente, paciente, utente",
    "patientin, patienten, klient, klientin, kunde",
)

FILLER_WORDS = PERSON_WORDS | split_terms(
    "of, s, optional, dd, mm, yyyy, yy",
    "de, du, d, la, le, jj, aaaa, del, des, der, tt, jjjj, do, da",
)

# Removed from email and phone headers only: "Business name" is not the client's name.
CONTACT_QUALIFIER_WORDS = split_terms(
    "contact, number, no, nr, address, value, home, work, business, personal, private",
    "primary, secondary, main, other, preferred",
    "n, numero, num, adresse, domicile, bureau, principal, principale, secondaire, autre",
    "personnel, perso, professionnel, pro",
    "contacto, direccion, particular, trabajo, casa, secundario, otro",
    "nummer, privat, geschaftlich, weiteres",
    "contato, endereco, residencial, comercial, outro",
)

# Appended to the first name: address books put the "García" of "Ana García López" there.
MIDDLE_NAME_TERMS = split_terms(
    "middle name, additional name, deuxieme prenom, segundo nombre",
    "weitere vornamen, zweiter vorname, segundo nome, nome meio",
)

# "Nom", "Name" and "Nombre" mean whichever part of the name the other columns do not hold.
GENERIC_NAME_TERMS = split_terms("name, names, nom, noms, nombre, nome")

# A birthday in Portuguese, but a wedding anniversary beside "Cumpleaños" in Spanish Outlook.
FALLBACK_BIRTH_DATE_TERM = "aniversario"

MOBILE_TERMS = split_terms(
    "mobile, mobile phone, phone mobile, cell, cell phone, cellphone, gsm, whatsapp",
    "portable, telephone portable, tel portable, telephone mobile, tel mobile, cellulaire, natel",
    "movil, telefono movil, tel movil, celular, telefono celular",
    "mobil, mobiltelefon, mobilnummer, mobilfunk, telefon mobil, handy, handynummer",
    "telemovel, telefone celular, telefone movel",
)

# The column before each phone of a Google export: "Phone 1 - Label", formerly "Phone 1 - Type".
PHONE_LABEL_TERMS = split_terms("phone label, phone type")

FIELD_TERMS = {
    ImportField.FIRST_NAME: split_terms(
        "first name, firstname, first, given name, forename",
        "prenom, prenoms, prenom usuel",
        "nombres, nombre pila, primer nombre",
        "vorname, vornamen",
        "primeiro nome, nome proprio",
    ),
    ImportField.LAST_NAME: split_terms(
        "last name, lastname, last, family name, surname",
        "nom famille, nom usage, nom usuel",
        "apellido, apellidos, primer apellido, segundo apellido",
        "apellido paterno, apellido materno",
        "nachname, familienname, zuname",
        "sobrenome, apelido, apelidos, ultimo nome",
    ),
    ImportField.FULL_NAME: split_terms(
        "full name, fullname, display name, contact name, first and last name, name and surname",
        "nom complet, prenom nom, prenom et nom",
        "nombre completo, nombre y apellido, nombre y apellidos",
        "vollstandiger name, vorname nachname, vorname name, vor und nachname, patientenname",
        "nome completo, nome e sobrenome, nome e apelido",
    ),
    ImportField.REVERSED_FULL_NAME: split_terms(
        "last name first name, last first, surname and name",
        "nom prenom, nom et prenom",
        "apellidos y nombre, apellido y nombre, apellidos nombre",
        "name vorname, nachname vorname, name und vorname",
        "sobrenome e nome, apelido e nome",
    ),
    ImportField.EMAIL: split_terms(
        "email, emails, e mail, e mails, mail, emailaddress",
        "courriel, mel, messagerie, electronique",
        "correo, correo electronico, mailadresse, e mailadresse, emailadresse",
        "correio eletronico, correio electronico",
    ),
    ImportField.PHONE: MOBILE_TERMS
    | split_terms(
        "phone, phones, phonenumber, telephone, telephones, tel, landline",
        "fixe, telephone fixe, tel fixe",
        "telefono, telefonos, telefono fijo, tlf, tfno",
        "telefon, telefonnummer, haupttelefon, rufnummer, festnetz",
        "telefone, telefones, telefone fixo, fone",
    ),
    ImportField.BIRTH_DATE: split_terms(
        "birth date, birthdate, date birth, birthday, dob, o b, born",
        "date naissance, naissance, ddn, ne, nee, ne e, anniversaire, date anniversaire",
        "fecha nacimiento, nacimiento, cumpleanos",
        "geburtsdatum, geburtstag, geb datum, geb, geboren, geboren am",
        "data nascimento, nascimento, data aniversario",
    ),
    ImportField.NOTES: split_terms(
        "notes, note, comment, comments, remarks, crucial info",
        "remarque, remarques, commentaire, commentaires, observation, observations",
        "information importante, informations importantes",
        "nota, notas, observaciones, comentario, comentarios",
        "notiz, notizen, bemerkung, bemerkungen, anmerkung, anmerkungen, kommentar",
        "observacao, observacoes, anotacoes",
    ),
    ImportField.ARCHIVED: split_terms("archived"),
    ImportField.EMAILS_ENABLED: split_terms("emails enabled"),
    ImportField.BOOKING_BLOCKED: split_terms("booking blocked"),
    ImportField.REMINDERS_ENABLED: split_terms("reminders enabled"),
    ImportField.REMINDER_LEAD_H: split_terms("reminder lead h"),
    ImportField.CONSENT_AT: split_terms("consent at"),
}
