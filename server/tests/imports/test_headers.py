import pytest

from calendula.imports.header_vocabulary import FIELD_TERMS
from calendula.imports.headers import detect_fields, reduce_header

FIELDS = ["first_name", "last_name", "email", "phone", "birth_date", "notes"]

# Each export holds the same client, as pairs of header and value.
PRODUCT_EXPORTS = {
    "google-old": "Name=Zoé Lefèvre|Given Name=Zoé|Additional Name=|Family Name=Lefèvre"
    "|Yomi Name=x|Name Prefix=Dr|Nickname=Zo|Maiden Name=Roux|Birthday=1990-04-23|Notes=Back"
    "|E-mail 1 - Type=* Home|E-mail 1 - Value=zoe@example.com|Phone 1 - Type=Work Fax"
    "|Phone 1 - Value=0199000001|Phone 2 - Type=Mobile|Phone 2 - Value=0639980002"
    "|Organization 1 - Name=Acme",
    "google-new": "First Name=Zoé|Middle Name=|Last Name=Lefèvre|Phonetic First Name=Zo-ay"
    "|File As=Z|Organization Name=Acme|Birthday=1990-04-23|Notes=Back|Labels=* myContacts"
    "|E-mail 1 - Label=* Home|E-mail 1 - Value=zoe@example.com|Phone 1 - Label=Mobile"
    "|Phone 1 - Value=+33 6 39 98 00 02|Address 1 - Formatted=1 rue Haute",
    "outlook-en": "Title=Ms|First Name=Zoé|Middle Name=|Last Name=Lefèvre"
    "|Assistant's Phone=0199000003|Business Fax=0199000001|Business Phone=0199000002"
    "|Mobile Phone=0639980002|Anniversary=6/15/2015|Assistant's Name=Tom|Birthday=4/23/1990"
    "|E-mail Address=zoe@example.com|E-mail Type=SMTP|E-mail Display Name=Zo|Notes=Back",
    "outlook-fr": "Titre=Mme|Prénom=Zoé|Deuxième prénom=|Nom=Lefèvre"
    "|Télécopie (bureau)=0199000001|Téléphone (bureau)=0199000002|Tél. mobile=0639980002"
    "|Adresse de messagerie=zoe@example.com|Type de messagerie=SMTP"
    "|Nom complet de l'adresse de messagerie=Zo|Anniversaire de mariage ou fête=15/6/2015"
    "|Anniversaire=23/4/1990|Nom de l'assistant(e)=Tom|Notes=Back",
    "outlook-de": "Anrede=Frau|Vorname=Zoé|Weitere Vornamen=|Nachname=Lefèvre"
    "|Telefon Assistent=0199000003|Telefon geschäftlich=0199000002|Mobiltelefon=0639980002"
    "|E-Mail-Adresse=zoe@example.com|E-Mail: Angezeigter Name=Zo|Geburtstag=23.4.1990"
    "|Jahrestag=0.0.00|Notizen=Back",
    "outlook-es": "Nombre=Zoé|Segundo nombre=|Apellidos=Lefèvre|Teléfono del trabajo=0199000002"
    "|Teléfono móvil=0639980002|Aniversario=15/6/2015|Cumpleaños=23/4/1990"
    "|Dirección de correo electrónico=zoe@example.com|Notas=Back",
    "doctolib": "id=81|import_identifier=|gender=F|last_name=Lefèvre|maiden_name=Roux"
    "|first_name=Zoé|birthdate=23/04/1990|email=zoe@example.com|phone_number=06 39 98 00 02"
    "|secondary_phone_number=01 99 00 00 02|address=1 rue Haute|crucial_info=|notes=Back"
    "|regular_doctor_name=Dr Roy",
    "doctolib-fr": "Civilité=Mme|Nom du patient=Lefèvre|Prénom du patient=Zoé"
    "|Nom de naissance=Roux|Date de naissance=23/04/1990|Lieu de naissance=Lyon"
    "|Téléphone portable=0639980002|Téléphone secondaire=0199000002"
    "|Email du patient=zoe@example.com|Remarques=Back",
}


@pytest.mark.parametrize(
    "headers",
    [
        "First name,Surname,Email address,Phone number,Date of birth,Comments",
        "firstName,lastName,eMail,phoneNumber,dateOfBirth,notes",
        "Prénom,Nom de famille,Courriel,N° de téléphone,Né(e) le,Commentaires",
        "Nombre,Apellidos,Correo electrónico,Nº de teléfono,Fecha de nacimiento,Observaciones",
        "Vorname,Name,E-Mail,Handy,Geburtsdatum,Bemerkungen",
        "Nome,Apelido,E-mail,Telemóvel,Data de nascimento,Observações",
        "Nome,Sobrenome,Endereço de e-mail,Celular,Aniversário,Anotações",
        " Prenom * ,Nom :,Mail,Tel.,Date de naissance (JJ/MM/AAAA),Notes",
    ],
)
def test_headers_are_recognised_in_each_language(headers):
    assert detect_fields(headers.split(",")) == FIELDS


@pytest.mark.parametrize("change_case", [str.upper, str.lower, str.title, str.swapcase])
def test_letter_case_does_not_matter(change_case):
    headers = change_case("Prénom,Nom,E-mail,Téléphone,Date de naissance,Notes")

    assert detect_fields(headers.split(",")) == FIELDS


@pytest.mark.parametrize("header", ["Name", "Nom", "Nombre", "Nome", "Patient", "Client name"])
def test_single_name_column_is_the_full_name(header):
    assert detect_fields([header, "Email"]) == ["full_name", "email"]


@pytest.mark.parametrize(
    "header", ["Emergency phone", "Doctor's email", "Nom de naissance", "Fax", "Business name"]
)
def test_details_of_something_else_are_ignored(header):
    assert detect_fields(["First name", "Last name", header])[-1] == "ignored"


@pytest.mark.parametrize("header", ["Last contact", "First contact", "Contact name"])
def test_contact_columns_do_not_extend_the_name(read_rows, header):
    [row] = read_rows(f"First name,Last name,{header}\nZoé,Lefèvre,June\n")

    assert (row.first_name, row.last_name) == ("Zoé", "Lefèvre")


def test_every_vocabulary_term_can_match():
    terms = [term for field_terms in FIELD_TERMS.values() for term in field_terms]

    assert [term for term in terms if reduce_header(term) != term] == []


@pytest.mark.parametrize("product", PRODUCT_EXPORTS)
def test_product_export_gives_the_same_client(plan_file, product):
    headers, values = zip(
        *(pair.split("=") for pair in PRODUCT_EXPORTS[product].split("|")), strict=True
    )

    [client] = plan_file(f"{','.join(headers)}\n{','.join(values)}\n").new_clients

    assert [str(value) for value in vars(client.identity).values()] == [
        "Zoé",
        "Lefèvre",
        "zoe@example.com",
        "+33639980002",
        "1990-04-23",
    ]
    assert client.notes == "Back"
    assert {problem.code for problem in client.problems} <= {"extra_email", "extra_phone"}
