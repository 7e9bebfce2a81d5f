from tests.contract.collections.factories import build_text


class CollectionClient:
    """Calls the HTTP routes for the collection of `kind` in the account of `token`."""

    def __init__(self, client, token, kind):
        self.kind = kind
        self._client = client
        self._headers = {"Authorization": f"Bearer {token}"}
        collections = self.list_collections().values()
        [self.description] = [collection for collection in collections if kind in collection["kinds"]]
        self.id = self.description["id"]

    def list_collections(self):
        """Return the account's collections by id."""
        collections = self._client.get("/collections", headers=self._headers).json
        return {collection["id"]: collection for collection in collections}

    def create_collection(self, creation):
        return self._client.post("/collections/create", json=creation, headers=self._headers)

    def post(self, route, **fields):
        body = {"collectionId": self.id, **fields}
        return self._client.post(f"/collections/{route}", json=body, headers=self._headers)

    def fetch_changes(self, sync_token=None):
        return self.post("changes", syncToken=sync_token).json

    def fetch_objects(self, *names):
        return self.post("objects", names=names).json

    def put_object(self, name, title="Original", etag=None):
        return self.post("write", name=name, etag=etag, text=build_text(self.kind, name, title))

    def create_object(self, name):
        response = self.put_object(name)
        assert response.status_code == 200, response.json
        return response.json

    def delete_object(self, version):
        return self.post("delete", **version)
