CREATE TABLE "pending_unlinks" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"refresh_token" text,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pending_unlinks_identity" UNIQUE("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"key" text PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"return_url" text NOT NULL,
	"nonce" text NOT NULL,
	"code_verifier" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
-- Sign-ins that are under way go on. A code's value was "digest:tries", and an attempt's was JSON.
INSERT INTO "sign_in_codes"
SELECT DISTINCT ON ("identifier")
	"identifier", split_part("value", ':', 1), split_part("value", ':', 2)::integer, "expires_at"
FROM "verifications" WHERE "value" ~ '^[\w-]+:\d+$'
ORDER BY "identifier", "created_at" DESC;--> statement-breakpoint
INSERT INTO "social_attempts"
SELECT "identifier", "value"::json->>'provider', "value"::json->>'returnUrl',
	"value"::json->>'nonce', "value"::json->>'codeVerifier', "expires_at"
FROM "verifications" WHERE "value" LIKE '{%';--> statement-breakpoint
DROP TABLE "code_requests" CASCADE;--> statement-breakpoint
DROP TABLE "verifications" CASCADE;--> statement-breakpoint
ALTER TABLE "social_links" DROP CONSTRAINT "social_links_identity";--> statement-breakpoint
ALTER TABLE "social_links" RENAME COLUMN "issuer" TO "provider";--> statement-breakpoint
-- Where a changed issuer gave one person two accounts, the one used last takes the name.
UPDATE "social_links" SET "provider" = named."name"
FROM (
	SELECT DISTINCT ON ("name", "subject") link."id", "name"
	FROM "social_links" link
	CROSS JOIN substring(link."provider" FROM '.*\m(kakao|google|apple)\M') AS "name"
	LEFT JOIN "sessions" USING ("user_id")
	ORDER BY "name", "subject", "sessions"."expires_at" DESC NULLS LAST, link."created_at"
) named
WHERE named."id" = "social_links"."id" AND named."name" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "social_links" ADD COLUMN "refresh_token" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "agreed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "updated_at";--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "ip_address";--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "user_agent";--> statement-breakpoint
ALTER TABLE "social_links" DROP COLUMN "id";--> statement-breakpoint
ALTER TABLE "social_links" DROP COLUMN "created_at";--> statement-breakpoint
ALTER TABLE "social_links" DROP COLUMN "updated_at";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "updated_at";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "email_verified";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "name";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "image";--> statement-breakpoint
ALTER TABLE "social_links" ADD CONSTRAINT "social_links_identity" UNIQUE("provider","subject");