async def post_import(client, kind, content, **params):
    files = {"file": (f"{kind}.csv", content, "text/csv")}
    return await client.post(f"/imports/{kind}", files=files, params=params)


async def import_lines(client, kind, *lines, **params):
    response = await post_import(client, kind, "\n".join(lines).encode(), **params)
    return response.raise_for_status().json()


def get_counts(result):
    return result["createdCount"], result["updatedCount"]
