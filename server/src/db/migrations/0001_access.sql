-- Row-level security. The server reads and writes records as daybook_member, with daybook.user_id set.
DO $$ BEGIN
  -- Roles belong to the cluster, so another database may have made this one, or be making it now.
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'daybook_member') THEN CREATE ROLE daybook_member NOLOGIN; END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;
--> statement-breakpoint
DO $$ BEGIN
  IF NOT (SELECT rolsuper FROM pg_roles WHERE rolname = current_user) THEN GRANT daybook_member TO CURRENT_USER; END IF;
EXCEPTION WHEN insufficient_privilege THEN
  IF NOT pg_has_role('daybook_member', 'member') THEN RAISE; END IF;
END $$;
--> statement-breakpoint
CREATE FUNCTION my_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('daybook.user_id', true), '')::uuid;
--> statement-breakpoint
CREATE FUNCTION my_own_books() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp ROWS 3 AS $$ BEGIN
  RETURN QUERY SELECT id FROM books WHERE owner_id = my_id();
END $$;
--> statement-breakpoint
-- The books in which the user is staff and holds these rights.
CREATE FUNCTION my_staff_books(needs jsonb) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp ROWS 3 AS $$ BEGIN
  RETURN QUERY SELECT book_id FROM members WHERE user_id = my_id() AND status = 'active' AND perms @> needs;
END $$;
--> statement-breakpoint
-- Where staff may take this action on every record of an entity. Writing needs the owner's Premium.
CREATE FUNCTION my_grants(wanted text) RETURNS TABLE (book_id uuid, entity text)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp ROWS 10 AS $$ BEGIN
  RETURN QUERY
    SELECT m.book_id, p.entity FROM members m
    JOIN books b ON b.id = m.book_id
    JOIN users owner ON owner.id = b.owner_id
    JOIN permissions p ON p.action = wanted AND m.perms @> p.needs
    WHERE m.user_id = my_id() AND m.status = 'active' AND (owner.premium OR wanted = 'read');
END $$;
--> statement-breakpoint
CREATE FUNCTION party_by_name(payload jsonb) RETURNS jsonb LANGUAGE sql IMMUTABLE
  RETURN (SELECT jsonb_object_agg(key, value) FROM jsonb_each(payload)
    WHERE key IN ('id', 'bookId', 'name', 'role', 'archived', 'createdBy', 'updatedAt', 'deletedAt'));
--> statement-breakpoint
CREATE FUNCTION forgives_debt(payload jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE
  RETURN coalesce(payload->>'flag' IN ('writeOff', 'discount'), false);
--> statement-breakpoint
CREATE VIEW party_names WITH (security_barrier) AS
  SELECT id, book_id, version, entity, party_by_name(payload) AS payload FROM records
  WHERE entity = 'party' AND NOT had_party AND book_id IN (SELECT my_own_books() UNION ALL SELECT my_staff_books('{}'));
--> statement-breakpoint
ALTER TABLE records ENABLE ROW LEVEL SECURITY;
--> statement-breakpoint
CREATE POLICY reading ON records FOR SELECT TO daybook_member USING (
  book_id IN (SELECT my_own_books())
  OR (book_id, entity) IN (SELECT * FROM my_grants('read'))
  OR entity = 'transaction' AND (
    payload->>'createdBy' = (SELECT my_id()::text) AND book_id IN (SELECT my_staff_books('{}'))
    OR payload->>'partyId' IS NOT NULL AND book_id IN (SELECT my_staff_books('{"ledger": true}'))));
--> statement-breakpoint
CREATE POLICY creating ON records FOR INSERT TO daybook_member WITH CHECK (
  book_id IN (SELECT my_own_books())
  OR payload->>'createdBy' = (SELECT my_id()::text)
    AND (NOT forgives_debt(payload) OR book_id IN (SELECT my_staff_books('{"ledger": true}')))
    AND ((book_id, entity) IN (SELECT * FROM my_grants('create'))
      OR entity = 'party' AND (book_id, 'transaction') IN (SELECT * FROM my_grants('create'))
        AND NOT EXISTS (SELECT FROM jsonb_each(payload)
          WHERE NOT party_by_name(payload) ? key AND value NOT IN ('null', '""'))));
--> statement-breakpoint
CREATE POLICY changing ON records FOR UPDATE TO daybook_member USING (
  book_id IN (SELECT my_own_books())
  OR (book_id, entity) IN (SELECT * FROM my_grants('update') UNION ALL SELECT * FROM my_grants('delete'))
    AND (NOT forgives_debt(payload) OR book_id IN (SELECT my_staff_books('{"ledger": true}'))));
--> statement-breakpoint
-- A policy cannot compare the old row with the new one, which is what tells an edit from a delete.
CREATE FUNCTION check_change() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  IF NEW.payload->'createdBy' IS DISTINCT FROM OLD.payload->'createdBy'
    OR NEW.payload->'ownerId' IS DISTINCT FROM OLD.payload->'ownerId'
  THEN RAISE insufficient_privilege; END IF;
  IF OLD.book_id IN (SELECT my_own_books()) THEN RETURN NEW; END IF;

  IF NEW.payload - 'deletedAt' - 'updatedAt' <> OLD.payload - 'deletedAt' - 'updatedAt'
    AND (OLD.book_id, OLD.entity) NOT IN (SELECT * FROM my_grants('update'))
  OR NEW.payload->>'deletedAt' IS NOT NULL AND OLD.payload->>'deletedAt' IS NULL
    AND (OLD.book_id, OLD.entity) NOT IN (SELECT * FROM my_grants('delete'))
  THEN RAISE insufficient_privilege; END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER check_change BEFORE UPDATE ON records FOR EACH ROW
  WHEN (current_user = 'daybook_member') EXECUTE FUNCTION check_change();
--> statement-breakpoint
ALTER TABLE records ADD CONSTRAINT records_match_payload
  CHECK (coalesce(payload->>'id' = id::text AND payload->>'bookId' = book_id::text, false));
--> statement-breakpoint
ALTER TABLE members ENABLE ROW LEVEL SECURITY;
--> statement-breakpoint
CREATE POLICY reading ON members FOR SELECT TO daybook_member USING (
  book_id IN (SELECT my_own_books()) OR user_id = (SELECT my_id()) AND status = 'active');
--> statement-breakpoint
ALTER TABLE activity ENABLE ROW LEVEL SECURITY;
--> statement-breakpoint
CREATE POLICY reading ON activity FOR SELECT TO daybook_member USING (
  book_id IN (SELECT my_own_books())
  OR user_id = (SELECT my_id()) AND book_id IN (SELECT my_staff_books('{}')));
--> statement-breakpoint
GRANT USAGE ON SCHEMA public TO daybook_member;
--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE (version, writer, had_party, payload) ON records TO daybook_member;
--> statement-breakpoint
GRANT SELECT ON party_names, activity TO daybook_member;
--> statement-breakpoint
GRANT SELECT (id, book_id, user_id, email, perms, status, expires_at) ON members TO daybook_member;
