ALTER TABLE "animals" ADD COLUMN "breed_key" text;--> statement-breakpoint
ALTER TABLE "animals" ADD COLUMN "colours" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "animals" ADD COLUMN "age_months" integer;--> statement-breakpoint
ALTER TABLE "animals" ADD COLUMN "weight_range" jsonb;--> statement-breakpoint
ALTER TABLE "animals" ADD COLUMN "notice_changes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "animals" ADD COLUMN "tags" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "animals" ADD COLUMN "has_microchip" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "animals" ADD COLUMN "adoption_steps" jsonb;--> statement-breakpoint
ALTER TABLE "animals" ADD COLUMN "place_id" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "animals" ADD COLUMN "first_seen_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "animals" ADD COLUMN "missing_since" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sync_state" ADD COLUMN "loss_seen_at" timestamp with time zone;--> statement-breakpoint
CREATE INDEX "animals_by_place" ON "animals" USING btree ("place_id","found_date");