"""The words that tell a business name from the other lines at the top of a receipt."""

import re

from shiftmark.receipts.extraction.keywords import compile_keywords

LEGAL_FORM_PATTERN = compile_keywords(
    """ltd, limited, llc, llp, plc, inc, corp, pty ltd, pte ltd, pvt ltd, co ltd, gmbh,
    gmbh & co kg, ohg, ag, sarl, s a r l, sas, eurl, s.a, s.l, s.l.u, s.a.u, s r l, s.p.a, snc, lda,
    ltda, b.v, bv, n.v, v o f, e.k, gbr, s r o, sp z o o, kft, d o o, ab, oy, aps, a/s, sdn bhd,
    sdn, bhd, berhad, s/b, plt"""
)
TRADE_PATTERN = compile_keywords(
    """restaurant, restaurants, restaurante, ristorante, restoran, trattoria, pizzeria, brasserie,
    bistro, grill, grille, diner, kitchen, cuisine, cafe, caffe, coffee, bar, pub, bakery, bäckerei,
    boulangerie, hotel, gasthaus, gasthof, market, markt, mart, supermarket, supermarkt,
    supermercado, supermarché, store, stores, shop, kedai, pharmacy, apotheke, apotek, pharmacie,
    farmacia, hardware, stationery, books, electrical, machinery, motor, food, foods, centre,
    center, tavern, taverna, taberna, cantina, taqueria, osteria, steakhouse, deli, eatery, pizza,
    sushi, bbq, brewery, inn, tankstelle"""
)
COMPANY_PATTERN = compile_keywords(
    """trading, enterprise, enterprises, perniagaan, syarikat, marketing, retail, services, supply,
    supplies, company, co, corporation, group, holdings, international, industries"""
)
# Germanic languages join words, as in "Stadtbäckerei".
COMPOUND_TRADE_PATTERN = re.compile(r"[a-z]{4,}(?:hotel|gasthof|gasthaus|backerei|apotheke|cafe)")
STAMP_PATTERN = compile_keywords("paid, posted, received, copy, duplicate")
ADDRESS_PATTERN = compile_keywords(
    """street, st, road, rd, avenue, ave, av, avda, blvd, boulevard, drive, dr, lane, highway, hwy,
    parkway, pkwy, way, route, square, place, suite, floor, level, unit, lot, rue, quai, bd, calle,
    carrer, avenida, ctra, plaza, pza, paseo, passeig, via, viale, piazza, corso, rua, ul, jalan,
    jln, jl, lorong, taman"""
)
STREET_SUFFIXES = """strasse strabe str platz weg allee gasse damm ring straat laan plein gracht
    gatan vagen gade vej katu"""
STREET_SUFFIX_PATTERN = re.compile(rf"(?:{'|'.join(STREET_SUFFIXES.split())})\.? ?\d|^c/")
BOILERPLATE_PATTERN = compile_keywords(
    """receipt, invoice, tax invoice, customer copy, merchant copy, duplicate, reprint, cash bill,
    guest check, guests, server, cashier, to go, eat in, cash sales, tel, telephone, phone, fax,
    email, vat, gst, abn, reg no, co no, company no, thank, thanks, welcome, dine in, take away,
    take out, cash sale, survey, feedback, rechnung, quittung, kassenbon, beleg, kundenbeleg, tisch,
    willkommen, danke, dank, telefon, ticket, facture, bienvenue, merci, siret, factura, fatura,
    bienvenido, gracias, nif, cif, scontrino, documento commerciale, grazie, kassabon, welkom,
    paragon, nip, účtenka, kvitto, kvittering, välkommen, resit, 領収書, 領収証"""
)
# These are labels only at the start of a line or before a number: "The Farm Table" is a name.
LABEL_PATTERN = re.compile(
    r"^(?:bill|check|copy|date|guest|order|table)\b(?!')|\b(?:bill|check|order|table)\W*\d"
    r"|^store\W*\d*$"
)
COLUMN_HEADING_PATTERN = compile_keywords("qty, amt, amount, description")
# Words of a slogan or an offer, which address the customer.
ADVERTISING_PATTERN = compile_keywords(
    "you, your, our, we, please, tell us, get, valid, ihren, wir, vous, votre, nuestro, nuestra"
)
# Words that introduce the name on its own line.
INTRODUCTION_PATTERN = compile_keywords(
    """welcome to, thank you for shopping at, thank you for visiting, thank you for choosing,
    thank you for dining at, thanks for visiting, dba, t/a, owned by, operated by, managed by,
    willkommen bei, willkommen im, bienvenue chez, bienvenido a, bienvenidos a, benvenuti da,
    welkom bij"""
)
