"""The words that tell a business name from the other lines of a receipt."""

import re

from shiftmark.receipts.extraction.keywords import compile_keywords, split_keywords

LEGAL_FORM_PATTERN = compile_keywords(
    """ltd, limited, llc, llp, plc, inc, corp, pty ltd, pte ltd, pvt ltd, pvt, private limited,
    co ltd, gmbh, gmbh & co kg, ohg, co kg, ag, s a r l, sas, s.a.s, eurl, s a, s l, s l u,
    s a u, s a de c v, s r l, s.r.1, s p a, s n c, lda, ltda, limitada, b v, bvba, sprl, n.v, v o f,
    e.k, gbr, s r o, spol s r o, a.s, v.o.s, sp z o o, sp.k, sp.j, kft, zrt, d o o, d.o.0, d.0.0,
    d.d, oy, oyj, aps, a/s, sia, uab, sdn bhd, sdn, bhd, berhad, s/b, plt"""
)
# These are also ordinary words or units, so they count only at the end of a name.
LEGAL_SUFFIX_PATTERN = re.compile(r"[a-z\d]{3} (?:ab|as|asa|se|ou|kg)(?:$|/)")
# These also come before a name.
LEGAL_PREFIX_PATTERN = compile_keywords("sia, uab, sarl, eurl, m/s")
ARTICLE_PATTERN = compile_keywords("the, le, la, les, el, il, au, aux, chez, zum, zur")
# A name continues on the next line after "Heron &", and from the line above in "and Daughters".
TRAILING_CONNECTOR_PATTERN = re.compile(
    r"(?:&|\b(?:and|of|the|de|des|del|la|le|el|und|et|zum|zur|am|chez|di|da|du))$"
)
LEADING_CONNECTOR_PATTERN = re.compile(r"&|(?:and|und|en|et|y) \w+$")
TRADE_PATTERN = compile_keywords(
    """restaurant, restaurants, restaurante, ristorante, restoran, restauracja, restaurace,
    restaurang, ravintola, trattoria, pizzeria, brasserie, bistro, bistrot, grill, grille, diner,
    kitchen, cuisine, cafe, caffe, cafeteria, coffee, bar, pub, lounge, bakery, bakers, bäckerei,
    boulangerie, pâtisserie, panadería, pasticceria, gelateria, cervecería, hotel, gasthaus,
    gasthof, wirtshaus, market, markets, mkt, markt, mart, supermarket, supermarkt, supermercado,
    supermercados, supermercato, supermercati, supermarché, hypermarket, superstore, wholesale,
    warehouse, grocery, grocer, alimentari, store, stores, shop, kedai, pharmacy, apotheke, apotek,
    apteka, drogerie, pharmacie, farmacia, hardware, stationery, books, bookshop, bookstore,
    electrical, machinery, motor, food, foods, centre, center, tavern, taverna, taberna, cantina,
    taqueria, osteria, steakhouse, deli, eatery, pizza, sushi, bbq, brewery, brewing, inn,
    tankstelle, service station, sea food, fast food, department store, departmental store"""
)
COMPANY_PATTERN = compile_keywords(
    """trading, enterprise, enterprises, perniagaan, syarikat, marketing, retail, services, supply,
    supplies, company, co, corporation, group, holdings, international, industries"""
)
# Germanic languages join words, as in "Stadtbäckerei".
COMPOUND_TRADE_PATTERN = re.compile(
    r"\b[a-z]{4,}(?:hotel|gasthof|gasthaus|backerei|apotheke|cafe|markt|marked|handel)\b"
)
STREET_PATTERN = compile_keywords(
    """street, st, road, rd, avenue, ave, av, avda, blvd, boulevard, drive, dr, lane, highway, hwy,
    parkway, pkwy, way, route, square, place, suite, floor, level, unit, lot, rue, quai, quay,
    allée, chemin, cours, bd, calle, carrer, avenida, ctra, plaza, pza, paseo, passeig, rambla, via,
    viale, piazza, corso, rua, ul, al, ut, utca, iela, cesta, jalan, jln, jl, lorong, taman"""
)
# OCR reads the "ß" of "Straße" as "B".
STREET_SUFFIXES = """strasse strabe str platz weg allee gasse damm ring straat laan plein gracht
    gatan vagen gade gata vej vei veien katu tie"""
# "hauptstr. 5", and "c/ mayor" for the Spanish "calle"
STREET_AFFIX_PATTERN = re.compile(
    rf"(?:{'|'.join(STREET_SUFFIXES.split())})(?<!bistr)(?<!catering)(?<!spring)\.? ?\d|^c[/\\]"
)
# The labels of the telephone and registration numbers that follow a name.
CONTACT_LABEL_PATTERN = compile_keywords(
    """tel, te1, telephone, phone, ph, fax, telefon, telefono, telf, tlf, tfn, puh, email, e-mail,
    vat, gst, gstin, abn, tin, reg no, reg nr, co no, co reg, company no, company reg, org nr, uid,
    ust id, siret, n i f, c i f, r f c, r u t, cnpj, p iva, partita iva, nip, cvr, oib, kvk"""
)
BOILERPLATE_KEYWORDS = """receipt, invoice, tax invoice, customer copy, merchant copy, duplicate,
    re print, purchase, transaction, cash bill, guest check, guests, server, cashier,
    manager, to go, eat in, cash sales, thank, thanks, welcome, dine in, take away, take out,
    cash sale, cash memo, terminal id, survey, feedback, subtotal, qty, amt, amount, description,
    visa, mastercard, debit, contactless, rechnung, quittung, kassenbon, beleg, kundenbeleg, tisch,
    kartenzahlung, willkommen, danke, dank, öffnungszeiten, ticket, facture, bienvenue, merci,
    carte bancaire, bancaire, sans contact, factura, simplificada, justificatif, encaissement,
    relevé de compte, note de frais, duplicata, couvert, couverts, sur place, emporter, caisse,
    recibo, comprobante, pro forma, ricevuta, preconto, consulta de mesa, zwischenrechnung,
    bewirtungsbeleg, kassenzettel, kassenbeleg, rekening, klantenbon, rachunek, faktura,
    potwierdzenie, doklad, račun, čeks, kviitung, lasku, bon fiscal, official, statement,
    opening hours, comanda, voucher, supervisor, shot on, triple camera, dual camera, quad camera,
    fatura, boleta, bienvenido, bienvenidos, gracias, scontrino, documento, fiscal, fiscale, grazie,
    kassabon, welkom, paragon, fiskalny, účtenka, nyugta, kvitto, kvittering, kuitti, välkommen,
    velkommen, resit, 領収書, 領収証"""
BOILERPLATE_PATTERN = compile_keywords(BOILERPLATE_KEYWORDS)
BOILERPLATE_WORDS = split_keywords(BOILERPLATE_KEYWORDS)
# These are no name on their own, but can be a word of one.
STANDALONE_WORD_PATTERN = compile_keywords(
    """paid, cash, cash paid, posted, received, copy, copia, kopie, original, sale, open, eur, euro,
    chf, promo, addition, note, vente, venta, compra, cuenta, conto, bon, nota, nro, cb, emv, card,
    price, item, items, tax, total"""
)
# These are labels only at the start of a line or before a number: "The Farm Table" is a name.
ORDER_LABEL_PATTERN = re.compile(
    r"^(?:bill|check|date|guest|order|table|time)\b(?!')|\b(?:bill|check|order|table)\W*\d"
)
BRANCH_LABEL_PATTERN = compile_keywords(
    """store, branch, site, reg, no, nr, filiale, filiaal, winkel, butik, butikk, sklep, tienda,
    magasin"""
)
# Words of a slogan or an offer, which address the customer.
ADVERTISING_PATTERN = compile_keywords(
    """you, your, our, we, with us, follow us, let's, authorised, authorized, please, tell us, get,
    valid, win, ihren, wir, vous, votre, nuestro, nuestra"""
)
INTRODUCTION_PATTERN = compile_keywords(
    """welcome to, for shopping at, for shopping, for visiting, for choosing, for dining at,
    for eating at, for coming to, dba, t/a, trading as, owned by, operated by, managed by,
    willkommen bei, willkommen im, einkauf bei, bienvenue chez, bienvenue a, bienvenue au,
    bienvenido a, bienvenidos a, comprar en, benvenuti da, welkom bij, valkommen till,
    velkommen til, establecimiento"""
)
# Hosts whose name says nothing about the business that has an address there.
SHARED_HOSTS = """gmail hotmail yahoo outlook aol icloud gmx web bluewin wanadoo facebook fb
    instagram twitter youtube yelp tripadvisor google"""
