"""Classifies the words printed beside an amount."""

import re
from enum import Enum, auto

from shiftmark.receipts.extraction.keywords import (
    compile_keywords,
    correct_word,
    split_keywords,
)
from shiftmark.receipts.extraction.text import join_spaced_letters, normalise_text


class Role(Enum):
    UNRELATED = auto()
    AMOUNT_DUE = auto()
    CHANGE = auto()
    ROUNDING = auto()
    DISCOUNT = auto()
    SUBTOTAL = auto()
    TAX = auto()
    SURCHARGE = auto()
    CASH = auto()
    PAYMENT = auto()
    TOTAL = auto()
    ITEM = auto()


TOTAL_ROLES = (Role.AMOUNT_DUE, Role.TOTAL)
SUM_ROLES = (*TOTAL_ROLES, Role.SUBTOTAL)
PAYMENT_ROLES = (Role.CASH, Role.PAYMENT)

# The first role that matches wins, so "total tax" is a tax and "change due" is change.
KEYWORDS_BY_ROLE = {
    Role.UNRELATED: """qty, quantity, item count, total item, total items, points, punkte, puntos,
        punti, anzahl, aantal, remaining balance, card balance, new balance, available balance,
        previous balance, saldo, guthaben, balance before, balance after, itm, spent, suggested""",
    Role.AMOUNT_DUE: """grand total, final total, rounded total, total rounded, after rounding,
        after adj, after adjustment, nett total, total due, amount due, balance due, amt due,
        bal due, please pay, total payable, amount payable, amt payable, payable amount,
        net payable, πληρωτέο, to pay, zu zahlen, zu bezahlen, total cost, zahlbetrag, endbetrag,
        endsumme, rechnungsbetrag, à payer, à régler, total ttc, a pagar, importe total,
        totale complessivo, da pagare, te betalen, do zapłaty, k úhradě, k platbě, na úhradu,
        att betala, at betale, å betale, maksettava, fizetendő, de plată, za platiti, za plačilo,
        genel toplam, net ttc, montant ttc, samaksai, apmaksai, mokėti, maksta, tasuda, net amount,
        net amt, bill amount""",
    Role.CHANGE: """change, rückgeld, wechselgeld, zurück, restgeld, retour, rendu, monnaie, cambio,
        devolución, resto, troco, wisselgeld, terug, reszta, vráceno, vrátit, tillbaka, växel,
        byttepenge, tilbake, takaisin, tagasi, atlikums, grąža, visszajáró, para üstü, baki,
        kembali, お釣り, お釣, 找零""",
    Role.ROUNDING: """rounding, round, rnd, adj, adjustment, rundung, arrondi, redondeo,
        arrotondamento, afronding, zaokrouhlení, avrundning, öresavrundning, kerekítés""",
    Role.DISCOUNT: """discount, disc, saving, savings, saved, coupon, rabatt, rabat, nachlass,
        ersparnis, remise, descuento, ahorro, desconto, sconto, korting, voordeel, sleva, opust""",
    Role.SUBTOTAL: """sub total, sub ttl, sub/ttl, sub tot, pre tax, subtl, taxable, zwischensumme,
        netto, nettobetrag, nettoumsatz, sous total, ht, base, total líquido, základ, imponibile,
        subtotale, subtotaal, mezisoučet, delsumma, opodatkowana, ara toplam, 小計, 小计""",
    Role.TAX: """tax, taxes, vat, gst, sst, hst, pst, cgst, sgst, mwst, ust, steuer, tva, tps, tvq,
        iva, igic, impuesto, impuestos, cuota, mehrwertsteuer, umsatzsteuer, btw, ptu, dph, moms,
        mva, alv, pvn, pvm, käibemaks, itbis, áfa, pdv, ddv, kdv, topkdv, 消費税""",
    Role.SURCHARGE: """tip, gratuity, grat, service, svc, srv, surcharge, trinkgeld, pourboire,
        propina, servicio, servizio, coperto, gorjeta, fooi, dricks""",
    Role.CASH: """cash, tender, tendered, received, accepted, bar, bargeld, barzahlung, gegeben,
        espèces, efectivo, entregado, contanti, contante, dinheiro, numerário, contant, gotówka,
        hotovost, kontant, käteinen, készpénz, numerar, skaidra nauda, grynieji, sularaha, gotovina,
        nakit, tunai, お預り, 現金, 现金""",
    Role.PAYMENT: """paid, payment, card, credit, debit, visa, mastercard, master, maestro, amex,
        contactless, cashless, discover, american express, eftpos, ec, dankort, swish, girocard,
        karte, kreditkarte, kartenzahlung, carte, cb, paiement, tarjeta, pagado, carta, bancomat,
        pagato, pagamento, cartão, multibanco, pin, pinnen, betaald, karta, kort, bankkort, kortti,
        bankkártya, bank, betalingskort, pangakaart, eft, purchase, fare, toll fee, fuel sale, osto,
        köp, kjøp""",
    Role.TOTAL: """total, totl, ttl, tot, tl, kopā, iš viso, valor, monto, kwota, amount, amt,
        balance, due, summe, gesamt, betrag, brutto, montant, importe, totale, importo, totaal,
        bedrag, suma, razem, celkem, spolu, celkom, totalt, summa, sum, i alt, belopp, yhteensä,
        összesen, ukupno, skupaj, kokku, toplam, jumlah, σύνολο, 合計, 合计, 总计, total amount,
        total sales, net total, total eur""",
}
PATTERN_BY_ROLE = {role: compile_keywords(keywords) for role, keywords in KEYWORDS_BY_ROLE.items()}
# German joins words, as in "Rechnungssumme", and so does OCR, as in "TOTALEUR".
COMPOUND_TOTAL_PATTERN = re.compile(
    r"(?:gesamt|kauf|rechnungs|brutto|bon)(?:summe|betrag|preis)|^total"
)

INCLUDING_KEYWORDS = """incl, inc, including, includes, included, inclusive, with, after, inkl,
    inklusive, incluido, inclusa, inclus, inclusief, con, mit, včetně"""
EXCLUDING_KEYWORDS = "excl, ex, excluding, excluded, exclusive, before, exkl, ohne, hors, sin, bez"
INCLUDING_PATTERN = compile_keywords(INCLUDING_KEYWORDS)
EXCLUDING_PATTERN = compile_keywords(EXCLUDING_KEYWORDS)

# Real words that are one letter from a keyword, and must not be corrected into it.
NEAR_KEYWORDS = "charge, ground, pound, serving, pesto, torta, tarte, metro, toast, summer"
KNOWN_WORDS = sorted(
    {
        word
        for keywords in (
            *KEYWORDS_BY_ROLE.values(),
            INCLUDING_KEYWORDS,
            EXCLUDING_KEYWORDS,
            NEAR_KEYWORDS,
        )
        for phrase in split_keywords(keywords)
        for word in re.findall(r"[a-z]{5,}", phrase)
    }
)
# OCR reads "o" as "0" and "l" as "1": "t0tal"
MISREADABLE_WORD_PATTERN = re.compile(r"[a-z01]{5,}")


def classify_label(label: str) -> Role:
    text = join_spaced_letters(normalise_text(label))
    text = MISREADABLE_WORD_PATTERN.sub(lambda match: correct_word(match[0], KNOWN_WORDS), text)
    roles = (role for role, pattern in PATTERN_BY_ROLE.items() if pattern.search(text))
    role = next(roles, Role.TOTAL if COMPOUND_TOTAL_PATTERN.search(text) else Role.ITEM)
    if role not in (Role.TAX, Role.SURCHARGE, Role.DISCOUNT, Role.TOTAL):
        return role
    # "Total excl. VAT" and "Total incl. VAT" name a tax, but are sums.
    total_match = PATTERN_BY_ROLE[Role.TOTAL].search(text)
    if total_match and EXCLUDING_PATTERN.search(text, total_match.end()):
        return Role.SUBTOTAL
    if total_match and INCLUDING_PATTERN.search(text, total_match.end()):
        return Role.TOTAL
    return role
