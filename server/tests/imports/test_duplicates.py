from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from calendula.imports.duplicates import ClientIdentity, DuplicateIndex

identities = st.builds(
    ClientIdentity,
    first_name=st.sampled_from(["Rita", "Lou"]),
    last_name=st.just("Barros"),
    email=st.sampled_from([None, "a@example.com", "b@example.com"]),
    phone=st.sampled_from([None, "+33639980001", "+33639980002"]),
    birth_date=st.sampled_from([None, date(1984, 3, 25), date(2010, 1, 1)]),
)


def is_duplicate(first, second):
    detail_pairs = zip(first.details, second.details, strict=True)
    return first.first_name == second.first_name and all(
        None in pair or pair[0] == pair[1] for pair in detail_pairs
    )


@given(st.lists(identities, max_size=5), identities)
def test_index_agrees_with_pairwise_comparison(known_clients, candidate):
    index = DuplicateIndex()
    for client in known_clients:
        index.add_client(client)

    expected = any(is_duplicate(client, candidate) for client in known_clients)
    assert index.has_duplicate(candidate) == expected


@pytest.mark.parametrize(
    ("second_row", "expected_status"),
    [
        ("MARIE ZOE,lefevre,,", "duplicate"),
        ("Marie,Zoé Lefèvre,ZOE@example.com,0639980002", "duplicate"),
        ("Marie-Zoé,Lefèvre,other@example.com,", "new"),
        ("Lou,Lefèvre,zoe@example.com,", "new"),
    ],
)
def test_rule_applies_within_a_file(read_rows, second_row, expected_status):
    rows = read_rows(
        f"First name,Last name,Email,Phone\nMarie-Zoé,Lefèvre,zoe@example.com,\n{second_row}\n"
    )

    assert [row.status for row in rows] == ["new", expected_status]
