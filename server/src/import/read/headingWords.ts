import type { ColumnMeaning } from '@wellness/core';

/**
 * Headings without case, accents, spaces or digits, the most telling first. One after a `?` can mean other things
 * too, so it counts only if the cells under it fit.
 */
export const HEADINGS: Record<Exclude<ColumnMeaning, 'ignore' | 'detail'>, string> = {
  name: `fullname name legalname client customer patient clientname customername patientname displayname contactname lastfirst
    firstandlastname firstlastname lastnamefirstname nombrecompleto nombreyapellidos nomecompleto nomcomplet nomprenom
    nometprenom nomecognome vorundnachname imieinazwisko kunde kundin klient klientin patientin kundenname cliente
    paciente paziente nom nombre nome naam klant namn navn nimi kund adsoyad имя фио клиент ονοματεπωνυμο 氏名 名前 姓名
    이름 ? clients customers patients names student attendee participant guest member invitee person who contact`,
  firstName: `firstname givenname forename first namefirst fname christianname legalfirstname vorname prenom primernombre
    primeironome voornaam fornamn fornavn etunimi imie ονομα 名`,
  middleName: 'middlename middle additionalname middleinitial tussenvoegsel segundonombre',
  lastName: `lastname surname familyname last namelast lname legallastname nachname familienname nomfamille apellido apellidos
    primerapellido segundoapellido cognome sobrenome apelido achternaam efternamn etternavn efternavn sukunimi nazwisko
    фамилия επωνυμο 姓 suffix namesuffix`,
  company:
    'preferredname nickname fileas company companyname organization organizationname organisation firma',
  mobile: `mobile mobilephone cell cellphone cellular mob handy mobil mobiltelefon handynummer mobilnummer portable
    telephoneportable telportable movil telefonomovil celular cellulare telemovel mobiel gsm whatsapp komorka мобильный κινητο mobiltelefonnummer mobilnr matkapuhelin 携帯
    携帯電話 携帯番号 手机 手机号 手機 휴대폰`,
  phone: `phone telephone tel ph contactphone homephone dayphone daytimephone nightphone eveningphone workphone
    businessphone otherphone landline telefon telefonnummer festnetz telefono telefone telefoon telefoonnummer puhelin
    tlf telefonnr rufnummer telefonu telefonszam טלפון هاتف الهاتف телефона телефон τηλεφωνο 電話 電話番号 电话 전화번호 ? contact number home day night evening work business numero`,
  email: `email emailaddress mail emailid emailadresse mailadresse emailadres adresseemail adressemail courriel correo
    emails correoelectronico postaelettronica correioeletronico eposta epostadress mejl אימייל البريدالإلكتروني электроннаяпочта элпочта 电子邮件 電子郵件 epost sahkoposti почта メール メールアドレス 邮箱 이메일 ? contact`,
  birthDate: `datebirth dob birthdate birthday bday born birth geburtsdatum geburtstag geb gebdatum datenaissance
    naissance nele neele anniversaire fechanacimiento nacimiento cumpleanos datanascita datanascimento nascimento aniversario
    geboortedatum fodelsedatum fodselsdato dataurodzenia датарождения 生年月日 生日 생년월일`,
  clientRef: `clientid customerid patientid patientguid patientnumber clientnumber customernumber kundennummer patientno
    clientno customerno patientref clientref customerref patientreference clientreference customerreference`,
  note: `notes note notestext comments comment memo remarks remark staffnotes internalnotes privatenotes notiz notizen
    bemerkung bemerkungen anmerkungen kommentar remarques commentaire commentaires notas nota observaciones comentarios
    observacoes opmerkingen notities anteckningar uwagi notatki заметки примечание 備考 メモ 备注`,
  address: `address streetaddress addressline street streetline aptsuite apt suite city town suburb state province
    region county zip zipcode postal postalcode postcode country homeaddress homestreet homecity homestate
    homepostalcode homecountryregion addressstreet addresscity addressregion addresspostalcode addresscountry
    towncity citytown stateprovince countystate statecounty zippostalcode postcodezip postaladdress residentialaddress
    fulladdress mailingaddress adresse anschrift strasse plz ort rue codepostal ville direccion ciudad codigopostal indirizzo citta
    endereco morada cidade adres straat woonplaats адрес 住所`,
  emergencyContact: `emergencycontact emergencycontactname emergencycontactphone emergencycontactrelationship
    emergencyphone emergency nextkin notfallkontakt contacturgence contactoemergencia`,
  alert: `alert alerts medicalalert staffalert redalert allergies allergy contraindications allergien alergias
    allergie medicalalerts knownallergies anyallergies doyouhaveanyallergies drugallergies allergiessensitivities`,
  preferences: 'preferences preference',
  messages: 'getsemails',
  noMessages: 'donotemail donotcontact',
  archived: 'archived inactive archivedat deceasedat dischargedat',
  active: 'active',

  start: `startdatetime startdateandtime startat startsat starttime startdate start starts appointmentdatetime
    appointmentdate appointmenttime scheduleddate scheduledtime visitdate sessiondate servicedate classdate classtime
    datetime dateandtime date time begin beginn startzeit termin datum uhrzeit zeit debut heuredebut dateheure heure
    fechayhora fecha hora horainicio inicio data ora orario inizio horario tijd begintijd starttijd dato tid godzina
    дата время 日時 日付 時間 ? slot timeslot when from von day bookingdate bookingtime`,
  end: `enddatetime enddateandtime endat endsat endtime enddate end ends finish finishtime ende endzeit fin heurefin
    horafin fine fim eindtijd einde slut ? to until bis`,
  duration: `duration serviceduration length durationminutes durationmin durationmins minutes mins min dauer duree
    duracion durata duracao duur ? hours hrs`,
  service: `service servicename services treatment treatmentname appointmenttype classname class serviceclass
    sessiontype visittype typeservice eventtypename behandlung leistung dienstleistung prestation soin servicio
    tratamiento servizio trattamento servico tratamento behandeling dienst behandling usługa usluga услуга type
    session item itemname description activity subject`,
  status: 'status statut etat estado stato situacao статус ? state outcome',
  attended: `attended attendance showed showedup turnedup arrived arrivedat checkedin signedin present completed
    attend didattend didtheyattend hasattended attendancestatus anwesend erschienen teilgenommen asistio asistencia presente presence compareceu aanwezig`,
  price: `price serviceprice fee cost rate preis prix tarif precio prezzo preco valor prijs pris cena цена totalprice
    amount netsales grosssales total betrag montant importe charge`,
  staff: `staff staffmember staffname staffmembername teammember practitioner practitionername therapist provider
    serviceprovider providername employee employeename instructor teacher trainer stylist clinician mitarbeiter
    therapeut behandler praticien profesional empleado terapeuta operatore profissional medewerker calendar`,
  place: 'place location locationname',
  timeZone: 'utcoffset timezone tz zeitzone',
  currency: 'currency wahrung devise moneda',
  buffer: 'buffer',
  capacity: 'classcapacity',
  clientNote: 'clientsmessage clientmessage notefromclient notefromcustomer customernote',
  cancelled: `cancelled canceled cancelledat canceledat cancelleddate canceleddate datecancelled datecanceled
    cancellationdate latecancel latecancelled latecancellation archivedat storniert`,
  noShow: 'noshow noshowat didnotarrive didnotattend failedtoattend dna missed absent',
  cancelledBy: 'cancelledby canceledby',
  cancelReason: 'cancelreason cancellationreason cancelledreason canceledreason',
  visitRef: `appointmentid apptid apptref bookingid bookingref appointmentref appointmentreference bookingreference
    bookingnumber bookingno bookingcode appointmentnumber appointmentno apptno appointmentguid visitid eventuuid
    reservationid confirmationcode confirmationnumber buchungsnummer terminid id`,
};
